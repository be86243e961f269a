import styled from 'styled-components/native';

import { colors, radii, spacing } from '@/theme';

/** The `contentContainerStyle` of a list of cards. */
export const LIST_CONTENT_STYLE = { flexGrow: 1, gap: spacing.sm, padding: spacing.lg } as const;

type GapProps = { $gap?: keyof typeof spacing };

export const Row = styled.View<GapProps>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = 'sm' }) => spacing[$gap]}px;
`;

/** A row of chips, which bring their own vertical spacing. */
export const WrappingRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  column-gap: ${spacing.sm}px;
`;

export const Column = styled.View<GapProps>`
  gap: ${({ $gap = 'sm' }) => spacing[$gap]}px;
`;

export const Fill = styled.View`
  flex: 1;
`;

export const Card = styled.View`
  gap: ${spacing.sm}px;
  padding: 14px;
  border-width: 1px;
  border-color: ${colors.border};
  border-radius: ${radii.card}px;
  background-color: ${colors.surface};
`;

/** The white bar that docks a screen's or a sheet's main actions. */
export const ActionBar = styled.View`
  gap: ${spacing.sm}px;
  padding: ${spacing.sm}px ${spacing.lg}px;
  border-top-width: 1px;
  border-top-color: ${colors.border};
  background-color: ${colors.surface};
`;
