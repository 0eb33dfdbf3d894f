// app.config.ts declares the native widgets and the URL scheme under these same values.

export const URL_SCHEME = 'tenmoon';
export const WIDGET_URL = `${URL_SCHEME}://home`;

export const IOS_WIDGET_NAME = 'PregnancyWidget';
export const ANDROID_WIDGET_NAMES = { small: 'SmallWidget', medium: 'MediumWidget' } as const;
