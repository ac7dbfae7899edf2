// Jest loads React Native and the whole app anew for each test file, so these share one.
import './flows/review';
import './flows/screens';
import './flows/system';
