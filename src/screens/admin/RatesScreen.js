export const RatesScreen = () => null;
