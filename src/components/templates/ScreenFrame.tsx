import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { StatusBar, View, type StatusBarProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, radii, useIsDark } from '../../theme';
import { ScreenHeader, type ScreenHeaderProps } from '../molecules/ScreenHeader';
import { PageColumn, type PageWidth } from './PageColumn';
import { ScreenFooter } from './ScreenFooter';

export interface ScreenFrameProps {
  header?: ScreenHeaderProps;
  /** Paints the status bar and the header in the brand color. */
  isOnBrand?: boolean;
  /** Draws the body as a sheet with rounded corners over the brand color. */
  hasSheetBody?: boolean;
  width?: PageWidth;
  footer?: ReactNode;
  children: ReactNode;
}

/** Screens below the top of the stack stay mounted, so only the focused one styles the status bar. */
function FocusedStatusBar(props: StatusBarProps) {
  return useIsFocused() && <StatusBar {...props} />;
}

/** The background, safe areas, header and footer of a screen. It does not scroll. */
export function ScreenFrame({
  header,
  isOnBrand = false,
  hasSheetBody,
  width,
  footer,
  children,
}: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDark = useIsDark();
  const ScreenStatusBar = useContext(NavigationContext) ? FocusedStatusBar : StatusBar;
  return (
    <View style={[styles.screen, hasSheetBody && styles.brand]}>
      <ScreenStatusBar barStyle={isDark || isOnBrand ? 'light-content' : 'dark-content'} />
      <View style={[{ paddingTop: insets.top }, isOnBrand && styles.brand]}>
        {header && (
          <PageColumn width={width}>
            <ScreenHeader {...header} isOnBrand={isOnBrand} />
          </PageColumn>
        )}
      </View>
      <View style={[styles.body, hasSheetBody && styles.sheet]}>{children}</View>
      {footer && <ScreenFooter width={width}>{footer}</ScreenFooter>}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  brand: { backgroundColor: colors.brand },
  body: { flex: 1 },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
