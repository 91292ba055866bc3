/** react-native-maps has no browser version, so there the address stands alone. */
export const SchoolMap = (): null => null;
