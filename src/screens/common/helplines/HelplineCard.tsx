import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import type { Helpline } from '../../../content/helplines';
import { usePhoneActions } from '../../../hooks/usePhoneActions';
import { NumberRow } from './NumberRow';
import { ServiceSummary } from './ServiceSummary';

interface HelplineCardProps {
  helpline: Helpline;
  canCall: boolean;
}

export function HelplineCard({
  helpline: { name, audience, dial, text, hours, cost },
  canCall,
}: HelplineCardProps): ReactElement {
  const { callNumber, textNumber } = usePhoneActions();
  return (
    <Card>
      <ServiceSummary
        name={name}
        audience={audience}
        note={`${hours} · ${cost}`}
      />
      {dial !== null && (
        <NumberRow
          label={`Call ${dial}`}
          phoneNumber={dial}
          recipientName={name}
          icon={Phone}
          isAvailable={canCall}
          onOpen={() => callNumber(dial)}
        />
      )}
      {text !== null && (
        <NumberRow
          // Some messaging apps drop the prefilled body, so the label shows the keyword too.
          label={
            text.keyword === null
              ? `Text ${text.number}`
              : `Text ${text.keyword} to ${text.number}`
          }
          phoneNumber={text.number}
          recipientName={name}
          icon={MessageSquare}
          onOpen={() => textNumber(text.number, text.keyword)}
        />
      )}
    </Card>
  );
}
