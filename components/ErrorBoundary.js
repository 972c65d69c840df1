import { hide as hideSplashScreen } from 'expo-splash-screen';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { colors } from '../styles';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** Reports a render error through `onError`, and offers to mount the app again. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    hideSplashScreen();
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          color={colors.danger}
          title="Hopline tripped up"
          message="Your check-ins, scores and photos are safe."
          actionLabel="Restart"
          actionIcon={RotateCw}
          onAction={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
