import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';

import { MAX_LENGTH } from '@/constants/limits';
import { replaceControlCharacters } from '@/domain/text/controlCharacters';
import { colors, fonts, MAX_FONT_SCALE, radii, sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './layout';

type SearchBarProps = { value: string; onChangeText(text: string): void };

/** Fills the free width of a `Row`. */
export function SearchBar({ value, onChangeText }: SearchBarProps) {
  return (
    <Capsule>
      <Search size={sizes.icon} color={colors.textSecondary} />
      <Input
        aria-label="Search"
        placeholder="Site, tag or memo"
        placeholderTextColor={colors.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_LENGTH.memo}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={text => onChangeText(replaceControlCharacters(text))}
      />
      {value !== '' && (
        <IconButton label="Clear search" icon={X} onPress={() => onChangeText('')} />
      )}
    </Capsule>
  );
}

const Capsule = styled(Row)`
  flex: 1;
  padding-left: ${spacing.lg}px;
  border-width: 1px;
  border-color: ${colors.borderStrong};
  border-radius: ${radii.pill}px;
  background-color: ${colors.surface};
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: ${sizes.touchTarget}px;
  padding: 0;
  outline-style: solid;
  outline-width: 0;
  color: ${colors.text};
  font-family: ${fonts.regular};
  font-size: 16px;
`;
