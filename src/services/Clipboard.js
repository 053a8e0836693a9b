import Clipboard from '@react-native-clipboard/clipboard';

export const copyText = text => Clipboard.setString(text);
