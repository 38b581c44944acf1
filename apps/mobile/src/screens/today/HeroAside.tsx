import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Txt, type IconId } from '@/components/ui';

interface Props {
  icon: IconId;
  text: string;
  warns?: boolean;
}

export function HeroAside({ icon, text, warns }: Props): ReactElement {
  return (
    <Row align="flex-start">
      <Icon icon={icon} size={16} ink={warns ? 'amber' : 'muted'} />
      <Txt as="note" ink={warns ? 'amber' : 'body'} style={styles.words}>
        {text}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
