<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wardrobe</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      <svg viewBox="0 0 16 16" fill="currentColor">
        <path
          d="M15.5 8c0-.7-.9-1.1-1.7-1.1h-3.4L6.7 1.5H5.2l1.9 5.4H3.6L2.3 5.2H1.1L2 8l-.9 2.8h1.2l1.3-1.7h3.5l-1.9 5.4h1.5l3.7-5.4h3.4c.8 0 1.7-.4 1.7-1.1Z"
        />
      </svg>
      <svg viewBox="0 0 25 16" fill="currentColor">
        <rect
          x=".5"
          y="2.5"
          width="21"
          height="11"
          rx="3.5"
          fill="none"
          stroke="currentColor"
          opacity=".4"
        />
        <rect x="2" y="4" width="18" height="8" rx="2.2" />
        <path d="M23 6a2.2 2.2 0 0 1 0 4Z" opacity=".4" />
      </svg>
    </div>
    <div class="home-indicator" aria-hidden="true"></div>
  </body>
</html>
