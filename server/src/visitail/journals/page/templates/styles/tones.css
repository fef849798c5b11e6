/* The same values as the app's theme, in src/config/theme/. */

.tone-accent {
  color: var(--accent-text);
  background: var(--surface);
  --tone-border: var(--tinted-border);
}
.task-fed {
  color: #9a5200;
  background: #fff1de;
  --tone-border: #ffd699;
}
.task-water,
.tone-info {
  color: #0a62a8;
  background: #e6f4ff;
  --tone-border: #b6e0ff;
}
.task-walk,
.tone-success {
  color: #1b7334;
  background: #e8f8eb;
  --tone-border: #a8e6a8;
}
.task-litter,
.task-defecation {
  color: #735c40;
  background: #f5efe4;
  --tone-border: #e6dac3;
}
.task-play {
  color: #a63a68;
  background: #ffe4e9;
  --tone-border: #ffb6d1;
}
.task-meds {
  color: #7a2ba3;
  background: #f5eaff;
  --tone-border: #d8b4fe;
}
.task-medication_given,
.medication-given {
  color: #3f46b5;
  background: #eceeff;
  --tone-border: #c3c8ff;
}
.task-urination {
  color: #7a6400;
  background: #fff7d6;
  --tone-border: #ffe58a;
}
.task-custom {
  color: #00706b;
  background: #e5faf9;
  --tone-border: #99ebe7;
}
.tone-warning {
  color: #8a4208;
  background: #fef3c7;
  --tone-border: #f8da7c;
}
.medication-not_given {
  color: #b91c1c;
  background: #fee2e2;
  --tone-border: #fbb4b4;
}

@media (prefers-color-scheme: dark) {
  .task-fed {
    color: #ffc47a;
    background: #382a16;
    --tone-border: #654820;
  }
  .task-water,
  .tone-info {
    color: #92cdff;
    background: #172c3f;
    --tone-border: #275074;
  }
  .task-walk,
  .tone-success {
    color: #8fdfa3;
    background: #1a3122;
    --tone-border: #2c5a39;
  }
  .task-litter,
  .task-defecation {
    color: #dcc6a4;
    background: #312a21;
    --tone-border: #574a37;
  }
  .task-play {
    color: #ffa6c2;
    background: #3d2430;
    --tone-border: #6d384f;
  }
  .task-meds {
    color: #dcb4fa;
    background: #322242;
    --tone-border: #593a77;
  }
  .task-medication_given,
  .medication-given {
    color: #b6bcff;
    background: #252848;
    --tone-border: #414783;
  }
  .task-urination {
    color: #eeda7c;
    background: #332f16;
    --tone-border: #5c5322;
  }
  .task-custom {
    color: #7cded8;
    background: #14312f;
    --tone-border: #215955;
  }
  .tone-warning {
    color: #f9d27a;
    background: #382e14;
    --tone-border: #66521c;
  }
  .medication-not_given {
    color: #ffa3a3;
    background: #3f1f21;
    --tone-border: #70302f;
  }
}
