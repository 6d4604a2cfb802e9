import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { KeyboardScrollView } from './KeyboardScrollView';
import { PageColumn } from './PageColumn';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

export function FormScreen({ children, ...frameProps }: Omit<ScreenFrameProps, 'width'>) {
  return (
    <ScreenFrame {...frameProps} width="form">
      <KeyboardScrollView style={styles.scrollView}>
        <PageColumn width="form" gap="md" style={styles.content}>
          {children}
        </PageColumn>
      </KeyboardScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { paddingTop: spacing.xxs, paddingBottom: spacing.lg },
});
