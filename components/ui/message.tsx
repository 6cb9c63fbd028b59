import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { layout, Row } from './layout';

const APPEARANCES = {
  error: { icon: 'alert-circle', color: 'error' },
  warning: { icon: 'alert-triangle', color: 'warning' },
  success: { icon: 'check-circle', color: 'primary' },
  info: { icon: 'info', color: 'onSurfaceVariant' },
} as const;

export type MessageSeverity = keyof typeof APPEARANCES;

interface MessageProps {
  severity: MessageSeverity;
  text: string;
}

/** An inline message, placed beside its cause. Screen readers announce it when it appears. */
export function Message({ severity, text }: MessageProps) {
  const { icon, color } = APPEARANCES[severity];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <Row style={styles.message}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <AppText variant="secondary" color={color} style={layout.shrink}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start' },
  icon: { paddingTop: 2 },
});
