import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Inline } from '../../components/Stack';

/** A centered row of the children, Terms and Privacy. */
export function DocumentLinks({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  return (
    <Inline wraps justify="center">
      {children}
      <Button
        variant="text"
        size="small"
        label="Terms"
        onPress={() => navigation.navigate('Document', { documentId: 'terms' })}
      />
      <Button
        variant="text"
        size="small"
        label="Privacy"
        onPress={() =>
          navigation.navigate('Document', { documentId: 'privacy' })
        }
      />
    </Inline>
  );
}
