import { useContext } from 'react';
import { ToastContext } from '../components/ToastProvider';

/**
 * @returns {{
 *   showToast: (message: string, options?: {tone?: string, actionLabel?: string, onAction?: Function}) => void,
 *   showError: (error: Error) => void,
 *   showUndo: (message: string, onUndo: Function) => void,
 * }}
 */
export default function useToast() {
  return useContext(ToastContext);
}
