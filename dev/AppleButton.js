import Button from '../components/Button';

export default function AppleButton({ onPress, style }) {
  return <Button label="Continue with Apple" variant="secondary" onPress={onPress} style={style} />;
}
