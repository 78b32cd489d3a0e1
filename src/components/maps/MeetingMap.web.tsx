/** react-native-maps has no web form, so a browser shows just the address and the maps link. */
export function MeetingMap() {
  return null;
}
