import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { SESSIONS, type Session } from '../../content/sessions';
import { useSessionAccess } from '../../hooks/useSessionAccess';
import { useAppSelector } from '../../store/hooks';
import { selectNextSession } from '../../store/selectors/course';

export function NextSessionCard(): ReactElement | null {
  const session = useAppSelector(selectNextSession);
  return session === undefined ? null : (
    <Card>
      <NextSessionRow session={session} />
    </Card>
  );
}

function NextSessionRow({ session }: { session: Session }): ReactElement {
  const { isLocked, openSession } = useSessionAccess(session.id);
  return (
    <Row
      icon={BookOpen}
      tone="warning"
      title={session.title}
      subtitle={`Session ${session.id} of ${SESSIONS.length} · ${session.minutes} min`}
      trailing={isLocked ? <Tag label="Pro" /> : undefined}
      onPress={openSession}
    />
  );
}
