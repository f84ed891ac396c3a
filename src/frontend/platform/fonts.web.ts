import {FontDisplay, loadAsync} from 'expo-font';
import regular from 'pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2';
import bold from 'pretendard/dist/web/static/woff2-subset/Pretendard-SemiBold.subset.woff2';

export const FONTS = {
  regular: 'Pretendard-Regular, system-ui, sans-serif',
  bold: 'Pretendard-SemiBold, system-ui, sans-serif',
};

// The map never waits for a typeface, and the system's serves if these fail.
loadAsync({
  'Pretendard-Regular': {uri: regular, display: FontDisplay.SWAP},
  'Pretendard-SemiBold': {uri: bold, display: FontDisplay.SWAP},
}).catch(() => {});
