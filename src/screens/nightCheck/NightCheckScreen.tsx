import { useNavigation } from '@react-navigation/native';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/form/FieldParts';
import { TextField } from '../../components/form/TextField';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { useDateFormatter } from '../../components/SystemSettings';
import { showToast } from '../../components/Toast';
import {
  addDays,
  getNightDate,
  NIGHT_NOTE_LIMIT,
  nightCheckSchema,
} from '../../domain/nightChecks';
import type { LocalDate, NightCheck, Pull } from '../../domain/records';
import { useAppLock } from '../../hooks/useAppLock';
import { useClockValue } from '../../hooks/useClockValue';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveNightCheck } from '../../store/thunks/nightChecks';
import { ContactOffer } from './ContactOffer';
import { DistanceField } from './DistanceField';
import { formatNight, getCheckTitle } from './nightLabels';
import { PullsField } from './PullsField';

const DRAFT_KEY = 'nightCheck';

interface NightCheckValues {
  /** The night in which the form or its draft was started. A save is always for the open night. */
  startedOn: LocalDate;
  keptDistance: boolean | null;
  pulls: Pull[];
  note: string;
}

function getInitialValues(
  openDate: LocalDate,
  savedCheck: NightCheck | undefined,
): NightCheckValues {
  return {
    startedOn: openDate,
    keptDistance: savedCheck?.keptDistance ?? null,
    pulls: savedCheck?.pulls ?? [],
    note: savedCheck?.note ?? '',
  };
}

export function NightCheckScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isLocked } = useAppLock();
  const dateFormatter = useDateFormatter();
  const openDate = useClockValue(getNightDate);
  const title = useClockValue(getCheckTitle);
  const savedCheck = useAppSelector(state => state.nightChecks[openDate]);

  const form = useDraftForm({
    draftKey: DRAFT_KEY,
    initialValues: getInitialValues(openDate, savedCheck),
    getSchema: () => nightCheckSchema,
    async onSubmit({ keptDistance, pulls, note }) {
      const isSaved =
        keptDistance !== null &&
        (await dispatch(
          saveNightCheck(
            { nightDate: openDate, keptDistance, pulls, note },
            { draftKey: DRAFT_KEY },
          ),
        ));
      if (isSaved && navigation.isFocused()) {
        showToast('Check saved');
        navigation.goBack();
      }
      return isSaved;
    },
  });
  const { startedOn, keptDistance, pulls } = form.values;

  const nightText = formatNight(openDate, dateFormatter);
  const deadlineDay = dateFormatter.formatDateAs(
    'weekday',
    addDays(openDate, 1),
  );
  const hasRolledOver = startedOn !== openDate;
  const rolloverHint = hasRolledOver
    ? `Now saving for ${nightText}`
    : undefined;
  useAnnouncement(isLocked ? undefined : rolloverHint);

  return (
    <Screen
      gap="xl"
      header={
        <TopBar title={title} exitKind="close" onExit={navigation.goBack} />
      }
      footer={
        <>
          {/* Beside the button, because the top of the form may have scrolled out of view. */}
          <FieldMessage error={form.errors.keptDistance} hint={rolloverHint} />
          <Button label="Save" onPress={form.submit} />
        </>
      }
    >
      {hasRolledOver && (
        <Banner
          icon={Sunrise}
          message="The earlier night closed at noon, so your answers have moved to this one."
        />
      )}
      <DistanceField
        nightText={nightText}
        value={keptDistance}
        onChange={value => form.setFields({ keptDistance: value })}
      />
      {keptDistance === false && <ContactOffer />}
      <PullsField
        value={pulls}
        onChange={value => form.setFields({ pulls: value })}
      />
      <TextField
        label="A line about the day"
        isOptional
        placeholder="What helped, or what was hard"
        lineCount={2}
        characterLimit={NIGHT_NOTE_LIMIT}
        hint={`You can change this until noon on ${deadlineDay}`}
        {...form.getTextFieldProps('note')}
      />
    </Screen>
  );
}
