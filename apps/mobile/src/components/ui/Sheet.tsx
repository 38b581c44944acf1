import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useFormContext, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, spacing, themedStyles } from '@/theme';

import { Button, IconButton } from './Button';
import { singleTap } from './doubleTap';
import { Column, Row } from './Layout';
import { Scroller } from './Scroller';
import { useHostedSheet } from './SheetHost';
import { Txt } from './Txt';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay in view below the scrolling content. */
  actions?: ReactNode;
  /** Its action is under way and cannot be called off, so nothing closes it. */
  busy?: boolean;
}

function Panel({ title, onClose, children, actions, busy }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: top }]}>
      <View style={[styles.panel, { paddingBottom: spacing.lg + bottom }]}>
        <Row style={styles.header}>
          <Txt as="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Txt>
          <IconButton icon="close" label={t('common.close')} disabled={busy} onPress={onClose} />
        </Row>
        <Scroller contentContainerStyle={styles.content}>{children}</Scroller>
        {actions && (
          <Column gap="sm" style={styles.actions}>
            {actions}
          </Column>
        )}
      </View>
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={busy}
        onPress={singleTap(onClose)}
        style={styles.backdrop}
      />
    </KeyboardAvoidingView>
  );
}

/**
 * The one surface for every choice and notice. It is open for as long as it is rendered.
 * `SheetHost` draws it, so of the contexts around it only the form's reaches its content.
 */
export function Sheet(props: Props): null {
  const form: UseFormReturn | null = useFormContext();
  const panel = <Panel {...props} />;
  useHostedSheet({
    title: props.title,
    onBack: () => props.busy || props.onClose(),
    children: form ? <FormProvider {...form}>{panel}</FormProvider> : panel,
  });
  return null;
}

interface ConfirmProps extends Pick<Props, 'title' | 'onClose' | 'busy'> {
  /** The consequence, in a sentence. */
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  destructive?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmProps): ReactElement {
  const { title, message, confirmLabel, onConfirm, onClose, destructive, busy, children } = props;
  const { t } = useTranslation();
  const kind = destructive ? 'destructive' : 'main';
  const actions = (
    <>
      <Button label={confirmLabel} kind={kind} busy={busy} onPress={onConfirm} />
      <Button label={t('common.cancel')} kind="outline" disabled={busy} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} actions={actions} busy={busy}>
      <Txt>{message}</Txt>
      {children}
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { flex: 1, flexDirection: 'column-reverse', backgroundColor: palette.scrim },
  backdrop: { flexGrow: 1, minHeight: size.touch },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: palette.page,
  },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  actions: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
