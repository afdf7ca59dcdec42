.map {
  --land: light-dark(#f7f1e3, #1e293b);
  --ink: light-dark(#0f172a, #f1f5f9);
  --line: light-dark(#cbd5e1, #475569);
  color-scheme: light;
  position: absolute;
  inset: 0;
  overflow: hidden;
  border-radius: inherit;
  background: light-dark(#a9d6ee, #0a1428);
  user-select: none;

  &.dark {
    color-scheme: dark;
  }

  > svg {
    width: 100%;
    height: 100%;
    cursor: grab;
    touch-action: none;
  }

  path {
    fill: none;
    stroke-linecap: round;
    stroke-linejoin: round;
    vector-effect: non-scaling-stroke;
  }

  .shallows {
    stroke: light-dark(#c0e3f4, #0f1f3d);
    stroke-width: 16;
  }

  .abroad {
    fill: light-dark(#e9e7e1, #161f30);
  }

  .land {
    fill: var(--land);
    fill-rule: evenodd;
    stroke: var(--line);
  }

  .verge {
    stroke: light-dark(#e3c07c, #0f172a);
    stroke-width: 4.5;
  }

  .road {
    stroke: light-dark(#ffe7ad, #52617a);
    stroke-width: 2.5;
  }

  .place {
    fill: light-dark(#475569, #cbd5e1);
    stroke: var(--land);
    stroke-width: 3;
    stroke-linejoin: round;
    paint-order: stroke;
    font:
      11px IBMPlexSansArabic-Medium,
      sans-serif;
    text-anchor: middle;
  }

  .city {
    fill: var(--ink);
    font:
      14px IBMPlexSansArabic-SemiBold,
      sans-serif;
  }

  .pin {
    ellipse {
      fill: #0f172a44;
    }
    path {
      fill: #4f46e5;
      stroke: white;
      stroke-width: 2;
    }
    circle {
      fill: white;
    }
  }

  .zoom {
    position: absolute;
    inset: 12px 12px auto auto;
    display: grid;
    gap: 1px;
    overflow: hidden;
    border: 1px solid var(--line);
    border-radius: 12px;
    background: var(--line);
  }

  button {
    width: 44px;
    height: 44px;
    border: 0;
    background: light-dark(white, #1e293b);
    color: var(--ink);
    font-size: 22px;
    cursor: pointer;
  }
}
