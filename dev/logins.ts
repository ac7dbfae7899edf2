/** The account that the app signs in as, on every fake host. */
export const ME = 'ibis';

/** Its token on each kind of fake. They differ so that a test can tell when one reaches the wrong server. */
export const TOKENS = {
  github: 'fake-github-token',
  gitea: 'fake-gitea-token',
  forgejo: 'fake-forgejo-token',
  forgejo16: 'fake-forgejo16-token',
};

/** Every account's password on the real, throwaway Gitea. */
export const PASSWORD = 'throwaway-password-1';
