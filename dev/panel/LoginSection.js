import { useState } from 'react';
import { apiClient, getErrorMessage } from '../../api/client';
import { saveSession } from '../../services/sessionStore';
import { Field } from './fields';

const DEMO_USERNAMES = ['alex', 'mia', 'jon', 'sam', 'ria'];

export default function LoginSection({ services }) {
  const [errorMessage, setErrorMessage] = useState(null);

  async function signIn(username) {
    try {
      const { data: session } = await apiClient.post('/dev/sessions', { username });
      await saveSession(services, session);
      window.location.replace('/');
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <>
      <div style={styles.row}>
        Sign in as
        {DEMO_USERNAMES.map((username) => (
          <button key={username} onClick={() => signIn(username)}>
            {username}
          </button>
        ))}
      </div>
      <form action={(form) => signIn(form.get('username'))}>
        <Field label="or any username">
          <input name="username" placeholder="Type, then Enter" required />
        </Field>
      </form>
      {errorMessage && <div role="alert">{errorMessage}</div>}
    </>
  );
}

const styles = { row: { display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 6 } };
