// The package's `exports` map points to subpath declarations that it does not ship.
declare module '@tabler/icons-react-native/Icon*' {
  import type { Icon } from '@tabler/icons-react-native';

  const icon: Icon;
  export default icon;
}
