import { createTheme, rem } from '@mantine/core';
import { colors, resolveVariantColors } from './colors';
import classes from './theme.module.css';

export const theme = createTheme({
  colors,
  primaryColor: 'primary',
  variantColorResolver: resolveVariantColors,
  respectReducedMotion: true,
  cursorType: 'pointer',
  fontFamily: 'Poppins, system-ui, sans-serif',
  fontSizes: { xs: rem(12), sm: rem(14), md: rem(16), lg: rem(18), xl: rem(24) },
  lineHeights: { xs: '1.34', sm: '1.43', md: '1.5', lg: '1.45', xl: '1.34' },
  headings: {
    fontWeight: '600',
    sizes: {
      h1: { fontSize: rem(24), lineHeight: '1.34' },
      h2: { fontSize: rem(18), lineHeight: '1.45' },
      h3: { fontSize: rem(16), lineHeight: '1.5' },
    },
  },
  spacing: { xs: rem(8), sm: rem(12), md: rem(16), lg: rem(24), xl: rem(32) },
  radius: { sm: rem(6), md: rem(12), lg: rem(16), xl: rem(26) },
  defaultRadius: 'md',
  // Plain objects instead of Component.extend(), which would put each component in the first chunk.
  components: {
    ActionIcon: { defaultProps: { variant: 'subtle', size: 44, radius: 'xl' } },
    Anchor: { defaultProps: { fw: 600, size: 'sm' } },
    Autocomplete: {
      // A centered dropdown is placed before it has its width, which widens the page on a phone.
      defaultProps: { comboboxProps: { position: 'bottom-start' } },
      classNames: { dropdown: classes.dropdown, option: classes.option },
    },
    Avatar: { classNames: { placeholder: classes.avatarInitials } },
    Button: {
      defaultProps: { radius: 'xl', variant: 'filled' },
      classNames: { root: classes.button },
    },
    Checkbox: { classNames: { input: classes.checkbox, icon: classes.checkboxIcon } },
    Dropzone: { classNames: { root: classes.dropzone } },
    Input: { classNames: { wrapper: classes.inputWrapper, input: classes.input } },
    InputWrapper: {
      defaultProps: {
        inputWrapperOrder: ['label', 'input', 'error', 'description'],
        errorProps: { role: 'alert' },
      },
      classNames: { label: classes.label, description: classes.hint, error: classes.hint },
    },
    Modal: { classNames: { overlay: classes.overlay } },
    Notification: {
      classNames: {
        root: classes.notification,
        description: classes.notificationText,
        closeButton: classes.notificationText,
      },
    },
    Text: { defaultProps: { size: 'sm' } },
    ThemeIcon: { defaultProps: { variant: 'light', radius: '50%' } },
  },
});
