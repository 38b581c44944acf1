import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Icon, IconButton, Row, Txt, useBottomBarHeight } from '@/components/ui';
import { hideToast, useToast } from '@/store/toast';
import { radius, DARK, PaletteContext, spacing } from '@/theme';

const SHOWN_MS = 10_000;
const CLEAR_OF_TABS = 84;

export function ToastBar(): ReactElement | null {
  const { t } = useTranslation();
  const toast = useToast((state) => state.toast);
  const bottom = Math.max(
    useSafeAreaInsets().bottom + CLEAR_OF_TABS,
    useBottomBarHeight() + spacing.sm,
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.failure) return;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action, failure } = toast;
  return (
    <PaletteContext value={DARK}>
      <Row role={failure ? 'alert' : 'status'} style={[styles.bar, { bottom }]}>
        {failure && <Icon icon="alert-circle" ink="red" />}
        <Row grow wrap gap="none" style={styles.words}>
          <Txt style={styles.message}>{message}</Txt>
          {action && (
            <Button
              kind="link"
              label={action.label}
              onPress={() => {
                hideToast();
                action.run();
              }}
            />
          )}
        </Row>
        <IconButton icon="close" label={t('common.dismiss')} onPress={hideToast} />
      </Row>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: DARK.edge,
    backgroundColor: DARK.card,
  },
  words: { justifyContent: 'flex-end', columnGap: spacing.sm },
  // With large text the button drops below, rather than squeezing the message.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: '60%', paddingVertical: spacing.xs },
});
