/* The same values as the app's theme, in src/config/theme/. */

:root {
  --surface: #fff;
  --text: #2d1b27;
  --secondary-text: #73626c;
  --on-accent-fill: #2d1b27;
}
[data-accent='pink'] {
  --border: #ffe9ee;
  --tinted-surface: #fff5f7;
  --tinted-border: #ffa6b9;
  --accent-fill: #ff85a2;
  --accent-text: #a63a68;
  --accent-soft-fill: #ffe4e9;
}
[data-accent='blue'] {
  --border: #e2f0fd;
  --tinted-surface: #f3f9ff;
  --tinted-border: #9ccdf8;
  --accent-fill: #74bcf7;
  --accent-text: #155fa0;
  --accent-soft-fill: #deefff;
}
[data-accent='green'] {
  --border: #dff2e5;
  --tinted-surface: #f3fbf5;
  --tinted-border: #94d8ac;
  --accent-fill: #72cf97;
  --accent-text: #1b6b40;
  --accent-soft-fill: #dbf4e4;
}
[data-accent='orange'] {
  --border: #ffebd9;
  --tinted-surface: #fff8f1;
  --tinted-border: #ffc08c;
  --accent-fill: #ffa862;
  --accent-text: #9a4709;
  --accent-soft-fill: #ffe9d4;
}
[data-accent='purple'] {
  --border: #efe7fd;
  --tinted-surface: #f9f6ff;
  --tinted-border: #cbb4f7;
  --accent-fill: #ba9cf5;
  --accent-text: #6a3db8;
  --accent-soft-fill: #efe7ff;
}
[data-accent='brown'] {
  --border: #f1e8de;
  --tinted-surface: #fbf7f2;
  --tinted-border: #d9bc9f;
  --accent-fill: #cfa785;
  --accent-text: #7a4e2d;
  --accent-soft-fill: #f4e9dc;
}

@media (prefers-color-scheme: dark) {
  :root {
    --surface: #1e1e1e;
    --text: #f5eef1;
    --secondary-text: #b5a8af;
  }
  [data-accent='pink'] {
    --border: #362f32;
    --tinted-surface: #2c1b24;
    --tinted-border: #6b3649;
    --accent-text: #ff9eb5;
    --accent-soft-fill: #3d2a2f;
  }
  [data-accent='blue'] {
    --border: #2d3339;
    --tinted-surface: #162330;
    --tinted-border: #2e5373;
    --accent-text: #94ccfa;
    --accent-soft-fill: #223444;
  }
  [data-accent='green'] {
    --border: #2c3530;
    --tinted-surface: #16261d;
    --tinted-border: #2d5a40;
    --accent-text: #8cdbab;
    --accent-soft-fill: #22382b;
  }
  [data-accent='orange'] {
    --border: #38322c;
    --tinted-surface: #2c2015;
    --tinted-border: #6b4724;
    --accent-text: #ffbc85;
    --accent-soft-fill: #3f2f20;
  }
  [data-accent='purple'] {
    --border: #33303a;
    --tinted-surface: #231c33;
    --tinted-border: #52407a;
    --accent-text: #cbb3fa;
    --accent-soft-fill: #342b48;
  }
  [data-accent='brown'] {
    --border: #36322e;
    --tinted-surface: #27201a;
    --tinted-border: #5c4835;
    --accent-text: #dfbe9f;
    --accent-soft-fill: #3a3027;
  }
}
