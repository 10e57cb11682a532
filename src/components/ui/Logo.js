// The Tradehall mark, as in assets/images/logo.svg.
import Svg, { Path, Rect } from 'react-native-svg';

export const Logo = ({ size }) => (
  <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
    <Rect width="48" height="48" rx="12" fill="#3538CD" />
    <Path d="M24 9.5 38.5 18v3.2h-29V18z" fill="#FFFFFF" />
    <Rect x="21.6" y="20" width="4.8" height="18" rx="1" fill="#FFFFFF" />
    <Rect x="12.5" y="24.2" width="4.4" height="13.8" rx="1" fill="#A4BCFD" />
    <Rect x="31.1" y="24.2" width="4.4" height="13.8" rx="1" fill="#A4BCFD" />
  </Svg>
);
