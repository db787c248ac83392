export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radii = { sm: 10, md: 12, lg: 16, xl: 20, xxl: 24, full: 999 };

export const MIN_TOUCH_SIZE = 44;

export const fontFamilies = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
};

// Each weight is a family of its own: Android would synthesize bold from a `fontWeight`.
const createTextStyle = (weight, fontSize, lineHeight) => ({
  fontFamily: fontFamilies[weight],
  fontWeight: '400',
  fontSize,
  lineHeight,
  letterSpacing: 0,
});

export const typography = {
  display: createTextStyle('extraBold', 34, 42),
  title: createTextStyle('extraBold', 25, 31),
  heading: createTextStyle('bold', 20, 26),
  section: createTextStyle('bold', 17, 22),
  row: createTextStyle('semiBold', 15, 20),
  input: createTextStyle('regular', 16, 20),
  body: createTextStyle('regular', 14, 20),
  label: createTextStyle('semiBold', 13, 18),
  detail: createTextStyle('regular', 12, 16),
  tag: createTextStyle('semiBold', 12, 16),
  caption: {
    ...createTextStyle('semiBold', 11, 15),
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
};
