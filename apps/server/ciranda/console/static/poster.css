/* A merchant's A4 poster. It is printed, so it has the light colours in both themes, and sizes relative to its width. */

.poster-layout {
  grid-template-columns: minmax(0, 520px) 360px;
}

.poster {
  container-type: inline-size;
  display: flex;
  flex-direction: column;
  align-items: center;
  aspect-ratio: 210 / 297;
  overflow: hidden;
  border-radius: var(--card-radius);
  outline: 1px solid var(--border);
  background: #ffffff;
  color: #10222a;
  text-align: center;
  print-color-adjust: exact;
}

.poster header {
  width: 100%;
  padding: 7cqw 7cqw 27cqw;
  background: linear-gradient(160deg, #0c7c84, #06363e);
  color: #ffffff;
}
.poster .brand {
  gap: 2cqw;
  color: inherit;
  font-size: 5.5cqw;
}
.poster .mark {
  width: 7.5cqw;
  height: 7.5cqw;
  fill: currentColor;
}
.poster-headline {
  margin-top: 2.5cqw;
  font-size: 8cqw;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.15;
}
.poster-qr-code {
  width: 56cqw;
  margin-top: -21cqw;
  padding: 5.5cqw;
  border: 0.3cqw solid #dde4e7;
  border-radius: 5cqw;
  background: #ffffff;
}
.poster-merchant {
  display: grid;
  flex: 1;
  place-content: center;
  gap: 0.6cqw;
  padding: 0 7cqw;
  color: #54666e;
  font-size: 3cqw;
  overflow-wrap: anywhere;
}
.poster-merchant h2,
.poster-amount {
  color: #10222a;
  font-size: 5.5cqw;
  font-weight: 700;
  line-height: 1.2;
}
.poster footer {
  width: 100%;
  padding: 4cqw 7cqw;
  background: #dcedee;
  color: #0a6c74;
  font-size: 3cqw;
}
.poster footer strong {
  display: block;
  font-size: 8cqw;
  font-weight: 700;
  letter-spacing: 0.08em;
  line-height: 1.2;
}

@media (max-width: 1200px) {
  .poster-layout {
    grid-template-columns: minmax(0, 520px);
  }
}

@page {
  size: A4;
  margin: 0;
}

@media print {
  .page {
    padding: 0;
  }
  .poster-layout {
    display: block;
  }
  .poster {
    height: 296mm;
    border-radius: 0;
    outline: 0;
  }
  .poster-options {
    display: none;
  }
}
