import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';
import { TypeScale } from '../../theme/TypeScale';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { MaxFontScaleContext } from '../common/Text';

const MAX_QUERY_LENGTH = 80;

export const SearchField = ({ label, value, onChange }) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon icon={Search} tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={Palette.text.secondary}
        selectionColor={Palette.accent.base}
        keyboardAppearance="dark"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          tone="secondary"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: Metrics.radius.control,
    borderWidth: 1,
    borderColor: Palette.line.border,
    backgroundColor: Palette.surface.card,
  },
  focused: { borderColor: Palette.accent.base },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: Metrics.touchTarget,
    paddingHorizontal: 10,
    // The field's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: Palette.text.primary,
    fontFamily: TypeScale.body.fontFamily,
    fontSize: TypeScale.body.fontSize,
  },
});
