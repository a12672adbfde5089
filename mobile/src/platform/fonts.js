export const fontFiles = {
  PlexRegular: require('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
  PlexBold: require('@expo-google-fonts/ibm-plex-sans/700Bold/IBMPlexSans_700Bold.ttf'),
  MonoBold: require('@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf'),
};

// Each file is one weight. Asked for another, Android falls back to its own font.
export const fonts = {
  regular: { fontFamily: 'PlexRegular', fontWeight: 'normal' },
  bold: { fontFamily: 'PlexBold', fontWeight: 'normal' },
  mono: { fontFamily: 'MonoBold', fontWeight: 'normal' },
};
