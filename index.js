// The polyfills must load before any module that reads them.
import './src/adapters/native/installPolyfills';

import {createNativeAdapters} from './src/adapters/native/createNativeAdapters';
import {readAppConfig} from './src/adapters/native/readAppConfig';
import {startApp} from './src/startApp';

startApp(createNativeAdapters(), readAppConfig());
