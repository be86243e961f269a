import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { useGoBack } from '@/hooks/useGoBack';
import { colors, sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { ActionBar, Fill, Row } from './layout';
import { Text } from './Text';

type ScreenProps = {
  /** The header's text, or a control that replaces it. */
  title: ReactNode;
  /** Chips and icon buttons at the right of the header. */
  actions?: ReactNode;
  /** Docked at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of a screen. Outside the tab navigator it adds the back button and the bottom inset. */
export function Screen({ title, actions, footer, children }: ScreenProps) {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <Frame $topInset={insets.top} $bottomInset={isTab ? 0 : insets.bottom}>
      <HeaderBar $gap="xs" $hasBackButton={!isTab}>
        {!isTab && <IconButton label="Go back" icon={ChevronLeft} onPress={goBack} />}
        <Fill>
          {typeof title === 'string' ? (
            <Text role="heading" variant="title" numberOfLines={1}>
              {title}
            </Text>
          ) : (
            title
          )}
        </Fill>
        {actions}
      </HeaderBar>
      <Body>{children}</Body>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </Frame>
  );
}

const Frame = styled(Fill)<{ $topInset: number; $bottomInset: number }>`
  padding-top: ${({ $topInset }) => $topInset}px;
  padding-bottom: ${({ $bottomInset }) => $bottomInset}px;
  background-color: ${colors.surface};
`;

const HeaderBar = styled(Row)<{ $hasBackButton: boolean }>`
  min-height: ${sizes.header}px;
  padding-left: ${({ $hasBackButton }) => ($hasBackButton ? spacing.xs : spacing.lg)}px;
  padding-right: ${spacing.lg}px;
  border-bottom-width: 1px;
  border-bottom-color: ${colors.border};
`;

const Body = styled(Fill)`
  background-color: ${colors.page};
`;
