import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { findPhoneNumbers } from '../../domain/phoneNumbers';
import type { SafetyPlan } from '../../domain/records';
import { SAFETY_PLAN_DRAFT_KEY } from '../../domain/safetyPlan';
import { usePhoneActions } from '../../hooks/usePhoneActions';
import { useAppSelector } from '../../store/hooks';
import { NumberRow } from '../common/helplines/NumberRow';
import { CodeWordSection } from './CodeWordSection';
import { EmergencyBanner } from './EmergencyBanner';
import { BulletList } from './ReadingText';
import { SafetyPlanSection } from './SafetyPlanSection';

export function SafetyPlanScreen(): ReactElement {
  const navigation = useNavigation();
  const plan = useAppSelector(state => state.safetyPlan);
  const hasDraft = useAppSelector(
    state => SAFETY_PLAN_DRAFT_KEY in state.drafts,
  );
  const openEditor = (): void => navigation.navigate('SafetyPlanEditor');

  return (
    <Screen
      header={
        <TopBar
          title="Safety plan"
          onExit={navigation.goBack}
          trailing={
            plan && (
              <Button
                variant="text"
                size="small"
                label="Edit"
                onPress={openEditor}
              />
            )
          }
        />
      }
      footer={
        !plan && (
          <Button
            label={hasDraft ? 'Continue my plan' : 'Start my plan'}
            onPress={openEditor}
          />
        )
      }
    >
      <EmergencyBanner message="In danger? Call emergency services." />
      {hasDraft && (
        <Banner
          icon={PenLine}
          message="You have changes that aren't saved yet."
          onPress={openEditor}
        />
      )}
      {plan ? (
        <PlanSections plan={plan} />
      ) : (
        <EmptyState
          title="One page for a bad moment"
          message="Who to call, where to go and what to take. Fill it in while you are calm, even if it's only one line. An advocate at a helpline can help you with it."
        />
      )}
    </Screen>
  );
}

/** Omits empty fields, so nothing stands between the user and what they wrote. */
function PlanSections({ plan }: { plan: SafetyPlan }): ReactElement {
  return (
    <>
      {plan.contacts.length > 0 && (
        <SafetyPlanSection fieldName="contacts">
          {plan.contacts.map((contact, index) => (
            <ContactLine key={index} contact={contact} />
          ))}
        </SafetyPlanSection>
      )}
      {(['places', 'items'] as const).map(
        fieldName =>
          plan[fieldName].length > 0 && (
            <SafetyPlanSection key={fieldName} fieldName={fieldName}>
              <BulletList lines={plan[fieldName]} />
            </SafetyPlanSection>
          ),
      )}
      {plan.codeWord !== '' && <CodeWordSection codeWord={plan.codeWord} />}
      {plan.steps !== '' && (
        <SafetyPlanSection fieldName="steps">
          <ThemedText variant="reading">{plan.steps}</ThemedText>
        </SafetyPlanSection>
      )}
      {plan.contacts.some(contact => findPhoneNumbers(contact).length > 0) && (
        <ThemedText variant="caption" color="secondaryText" align="center">
          Calls can show in your phone's history.
        </ThemedText>
      )}
    </>
  );
}

function ContactLine({ contact }: { contact: string }): ReactElement {
  const { callNumber } = usePhoneActions();
  return (
    <Stack gap="sm">
      <BulletList lines={[contact]} />
      {findPhoneNumbers(contact).map(phoneNumber => (
        <NumberRow
          key={phoneNumber}
          label={`Call ${phoneNumber}`}
          phoneNumber={phoneNumber}
          recipientName={contact}
          icon={Phone}
          onOpen={() => callNumber(phoneNumber)}
        />
      ))}
    </Stack>
  );
}
