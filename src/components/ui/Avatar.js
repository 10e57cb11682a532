// A person's initials in a circle whose color depends on the name.
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { fontFamilies, radii } from '../../theme/tokens';

function getInitials(name) {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  const initials = letters.length > 1 ? [letters[0], letters[letters.length - 1]] : letters;
  return initials.join('').toUpperCase();
}

function sumCodePoints(text) {
  return Array.from(text).reduce((sum, character) => sum + character.codePointAt(0), 0);
}

export const Avatar = ({ name, size = 38 }) => {
  const { avatarColors } = useTheme();
  const { background, text } = avatarColors[sumCodePoints(name) % avatarColors.length];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: background }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initials, { color: text, fontSize: size * 0.37 }]}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  initials: { fontFamily: fontFamilies.semiBold },
});
