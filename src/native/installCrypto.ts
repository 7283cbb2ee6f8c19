import { install } from 'react-native-quick-crypto';

// uuid needs a global `crypto`, and without one crypto-es uses Math.random.
install();
