@font-face {
  font-family: Roboto;
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 500;
  font-display: swap;
  src: url('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  font-display: swap;
  src: url('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf');
}
@font-face {
  font-family: MaterialIcons-Regular;
  font-display: block;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  overscroll-behavior: none;
  background: #f5f5f5;
}
#root {
  display: flex;
}
@media (prefers-color-scheme: dark) {
  body {
    background: #121212;
  }
}

/* The navigators take screens that are out of sight out of the layout, which
   makes their lists measure as empty and lose their place. Phones keep them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
