import { useNavigation } from '@react-navigation/native';
import type Joi from 'joi';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { ThemedText } from '../../components/ThemedText';
import { showToast } from '../../components/Toast';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useAppDispatch } from '../../store/hooks';
import type { SaveOptions } from '../../store/thunks/storage';
import type { SaveThunk } from '../../store/types';
import { RestoredDraftBanner } from '../common/RestoredDraftBanner';
import type { FieldsProps } from '../common/setup/FieldsProps';

interface SettingFormProps<Values> {
  title: string;
  description: string;
  draftKey: string;
  initialValues: Values;
  getSchema(values: Values): Joi.ObjectSchema;
  createSaveThunk(values: Values, options: SaveOptions): SaveThunk;
  renderFields(props: FieldsProps<Values>): ReactNode;
}

/** A screen that edits one of onboarding's answers. */
export function SettingForm<Values extends object>({
  title,
  description,
  createSaveThunk,
  renderFields,
  ...formOptions
}: SettingFormProps<Values>): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const form = useDraftForm({
    ...formOptions,
    async onSubmit(values) {
      const isSaved = await dispatch(
        createSaveThunk(values, { draftKey: formOptions.draftKey }),
      );
      if (isSaved && navigation.isFocused()) {
        showToast('Saved');
        navigation.goBack();
      }
      return isSaved;
    },
  });
  return (
    <Screen
      gap="xl"
      header={<TopBar title={title} onExit={navigation.goBack} />}
      footer={<Button label="Save" onPress={form.submit} />}
    >
      <RestoredDraftBanner form={form} isNew={false} />
      <ThemedText color="secondaryText">{description}</ThemedText>
      {renderFields({
        values: form.values,
        errors: form.errors,
        onChange: form.setFields,
      })}
    </Screen>
  );
}
