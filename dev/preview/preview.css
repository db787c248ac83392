@font-face {
  font-family: Outfit-Regular;
  src: url('../../assets/fonts/Outfit-Regular.ttf');
}
@font-face {
  font-family: Outfit-Medium;
  src: url('../../assets/fonts/Outfit-Medium.ttf');
}
@font-face {
  font-family: Outfit-SemiBold;
  src: url('../../assets/fonts/Outfit-SemiBold.ttf');
}
@font-face {
  font-family: Outfit-Bold;
  src: url('../../assets/fonts/Outfit-Bold.ttf');
}
@font-face {
  font-family: Outfit-ExtraBold;
  src: url('../../assets/fonts/Outfit-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #444;
}
#root {
  display: flex;
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
}
/* A phone has no scrollbar track, and text fields draw their own focus border. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}
/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
.web-view {
  flex: 1;
  border: 0;
  background: #fff;
}
.date-picker {
  padding: 14px;
  border: 1px solid #888;
  border-radius: 12px;
  font: 16px Outfit-Regular;
}
.map-grid {
  position: absolute;
  inset: 0;
  background:
    linear-gradient(#8884 2px, transparent 0) 0 0 / 56px 56px,
    linear-gradient(90deg, #8884 2px, transparent 0) 0 0 / 72px 72px,
    #7a82;
}
