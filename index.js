import {startApp} from './app/startApp';
import {createNativeServices} from './native/nativeServices';

startApp(createNativeServices(process.env.ANALYSIS_SERVER_URL));
