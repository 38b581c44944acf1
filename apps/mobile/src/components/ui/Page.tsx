import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, themedStyles } from '@/theme';

import { IconButton } from './Button';
import { BottomBar } from './BottomBar';
import { Column, Row } from './Layout';
import { Scroller } from './Scroller';
import { Txt } from './Txt';

interface Props {
  title?: string;
  subtitle?: string;
  /** Makes it a pushed page: a back button and a smaller title that stay in view. */
  onBack?: () => void;
  aside?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  bottomBar?: ReactNode;
  /** For content that scrolls itself, such as a FlashList. */
  fixed?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Page(props: Props): ReactElement {
  const { title, subtitle, onBack, aside, bottomBar, fixed, scrollRef, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  const header = title ? (
    <Row style={onBack && styles.pinned}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      <Column grow gap="none">
        <Txt
          as={onBack ? 'heading' : 'banner'}
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Txt>
        {subtitle ? <Txt ink="muted">{subtitle}</Txt> : null}
      </Column>
      {aside}
    </Row>
  ) : null;
  const content = (
    <>
      {!onBack && header}
      {children}
    </>
  );
  const padding = [
    styles.content,
    onBack && {
      paddingTop: spacing.xs,
      paddingBottom: spacing.xxl + (bottomBar ? 0 : insets.bottom),
    },
  ];

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      {onBack && header}
      {fixed ? (
        <View style={[padding, styles.fixed]}>{content}</View>
      ) : (
        <Scroller ref={scrollRef} contentContainerStyle={padding}>
          {content}
        </Scroller>
      )}
      {bottomBar && <BottomBar>{bottomBar}</BottomBar>}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  pinned: { paddingVertical: spacing.sm, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xxl },
  fixed: { flex: 1, paddingBottom: 0 },
}));
