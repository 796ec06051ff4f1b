export const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  narrowBrowser: { width: 320, height: 700 },
  smallLaptop: { width: 1366, height: 625 },
  desktop: { width: 1440, height: 900 },
};
