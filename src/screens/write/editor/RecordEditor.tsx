import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash-2';
import type { PropsWithChildren, ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/screen/Screen';
import { TopBar } from '../../../components/screen/TopBar';
import { RestoredDraftBanner } from '../../common/RestoredDraftBanner';
import { COLLECTION_LABELS } from '../collectionLabels';
import type { RecordForm } from './useRecordForm';

interface RecordEditorProps<Values> {
  form: RecordForm<Values>;
  /** Replaces the collection's title under the heading. */
  subtitle?: string;
}

/** The frame of an editor: title, delete, draft and limit notices, and Save. The children are its fields. */
export function RecordEditor<Values>({
  form,
  subtitle,
  children,
}: PropsWithChildren<RecordEditorProps<Values>>): ReactElement {
  const navigation = useNavigation();
  const { title, singular, plural } = COLLECTION_LABELS[form.collection];

  return (
    <Screen
      gap="lg"
      header={
        <TopBar
          title={`${form.isNew ? 'New' : 'Your'} ${singular}`}
          subtitle={subtitle ?? title}
          onExit={navigation.goBack}
          trailing={
            !form.isNew && (
              <IconButton
                icon={Trash}
                label={`Delete ${singular}`}
                onPress={form.deleteRecord}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={form.isLocked ? 'Save with Pro' : 'Save'}
          onPress={form.submit}
        />
      }
    >
      {form.isLocked && (
        <Banner
          icon={Lock}
          tone="warning"
          message={`You have used your free ${plural}. What you write here is kept as a draft.`}
        />
      )}
      <RestoredDraftBanner form={form} isNew={form.isNew} />
      {children}
    </Screen>
  );
}
