export * from './captureScreen';
export * from './extremeValues';
