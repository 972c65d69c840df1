import { getErrorMessage } from '../../api/client';
import Banner from '../Banner';

/** Why generating failed. It renders nothing without an `error`. */
export default function GeneratorError({ error, ...bannerProps }) {
  return error && <Banner tone="danger" message={getErrorMessage(error)} {...bannerProps} />;
}
