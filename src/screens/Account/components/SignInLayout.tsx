import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Column } from '../../../components/atoms/Flex';
import type { IconName } from '../../../components/atoms/icons';
import { IconTile } from '../../../components/atoms/IconTile';
import { Logo } from '../../../components/atoms/Logo';
import { FormScreen } from '../../../components/templates/FormScreen';
import { spacing } from '../../../theme';

interface SignInLayoutProps {
  icon: IconName;
  title: string;
  message: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function SignInLayout({ icon, title, message, footer, children }: SignInLayoutProps) {
  const navigation = useNavigation();
  return (
    <FormScreen
      isOnBrand
      hasSheetBody
      header={{ title: 'Sign in', onBack: navigation.goBack, actions: <Logo size={44} /> }}
      footer={footer}
    >
      <Column gap="lg" style={styles.content}>
        <IconTile icon={icon} tone="accentLight" size={52} />
        <Column gap="sm">
          <AppText variant="title1" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </Column>
        {children}
      </Column>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl, paddingHorizontal: spacing.xs },
});
