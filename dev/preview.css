@font-face {
  font-family: 'BricolageGrotesque-Bold';
  src: url('../assets/fonts/BricolageGrotesque-Bold.ttf');
}

@font-face {
  font-family: 'BricolageGrotesque-ExtraBold';
  src: url('../assets/fonts/BricolageGrotesque-ExtraBold.ttf');
}

@font-face {
  font-family: 'BricolageGrotesque-Medium';
  src: url('../assets/fonts/BricolageGrotesque-Medium.ttf');
}

@font-face {
  font-family: 'BricolageGrotesque-Regular';
  src: url('../assets/fonts/BricolageGrotesque-Regular.ttf');
}

@font-face {
  font-family: 'BricolageGrotesque-SemiBold';
  src: url('../assets/fonts/BricolageGrotesque-SemiBold.ttf');
}

@font-face {
  font-family: 'lucide';
  src: url('@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

@font-face {
  font-family: 'SourceSerif4-Italic';
  src: url('../assets/fonts/SourceSerif4-Italic.ttf');
}

@font-face {
  font-family: 'SourceSerif4-Regular';
  src: url('../assets/fonts/SourceSerif4-Regular.ttf');
}

@font-face {
  font-family: 'SourceSerif4-SemiBold';
  src: url('../assets/fonts/SourceSerif4-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}
