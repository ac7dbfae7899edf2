<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <title>Pullfinch</title>
    <style>
      :root {
        /* LIGHT */
      }
      @media (prefers-color-scheme: dark) {
        :root {
          /* DARK */
        }
      }
      body {
        margin: 0;
        background: var(--canvas);
        color: var(--ink);
        font:
          16px/1.4 system-ui,
          sans-serif;
      }
      main {
        max-width: 26rem;
        margin: 15vh auto 0;
        padding: 24px;
        overflow-wrap: anywhere;
      }
      svg {
        width: 88px;
        height: 88px;
      }
      h1 {
        margin: 20px 0 8px;
        font-size: 28px;
        line-height: 1.2;
      }
      p {
        margin: 0 0 24px;
        color: var(--muted);
      }
      a {
        display: block;
        padding: 13px 16px;
        border-radius: 12px;
        color: var(--accent);
        font-weight: 600;
        text-align: center;
        text-decoration: none;
      }
      #app {
        margin-bottom: 8px;
        background: var(--accent);
        color: var(--on-accent);
      }
    </style>
  </head>
  <body>
    <main>
      <div aria-hidden="true"><!-- MARK --></div>
      <h1>Pullfinch</h1>
      <p>Links on this domain open a pull request in the Pullfinch app, on a phone that has it.</p>
      <nav hidden>
        <a id="app">Open in Pullfinch</a>
        <a id="site" rel="nofollow"></a>
      </nav>
    </main>
    <script>
      const link = /^\/pr\/([\w.:[\]-]+(?:\/[\w.~-]+)*)\/([\w.-]+\/[\w.-]+)\/(\d+)\/?$/.exec(
        location.pathname.replace(/%(3A|2F)/gi, decodeURIComponent),
      );
      if (link) {
        const [path, host, repo, number] = link;
        document.querySelector('h1').textContent = `${repo} #${number}`;
        document.querySelector('#app').href = `APP_SCHEME:/${path}`;
        // Every kind of host forwards from an issue's address to the pull request of that number.
        document.querySelector('#site').href = `https://${host}/${repo}/issues/${number}`;
        document.querySelector('#site').textContent = `Open on ${host}`;
        document.querySelector('nav').hidden = false;
      }
    </script>
  </body>
</html>
