import { AppText } from '../../../components/atoms/AppText';
import { Row } from '../../../components/atoms/Flex';
import { Icon } from '../../../components/atoms/Icon';
import type { IconName } from '../../../components/atoms/icons';
import { createStylesHook, radii, sizes, spacing } from '../../../theme';

export function MediaUnavailable({ icon }: { icon: IconName }) {
  const styles = useStyles();
  return (
    <Row justify="center" wraps style={styles.placeholder}>
      <Icon name={icon} color="textSecondary" />
      <AppText variant="label" font="semiBold" color="textSecondary" isCentered>
        Media unavailable
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  placeholder: {
    flexGrow: 1,
    minHeight: sizes.button,
    alignContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
