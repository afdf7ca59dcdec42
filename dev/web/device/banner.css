.banners {
  position: absolute;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 8px;
}

.banners button {
  display: grid;
  padding: 12px 16px;
  border: 1px solid #475569;
  border-radius: 20px;
  background: #1e293b;
  box-shadow: 0 8px 24px #0f172a55;
  color: #f1f5f9;
  font:
    14px/20px IBMPlexSansArabic-Regular,
    sans-serif;
  text-align: start;
  overflow-wrap: anywhere;
  cursor: pointer;
  animation: banner-drop 200ms ease-out;
}

.banners strong {
  font-family: IBMPlexSansArabic-SemiBold, sans-serif;
  font-weight: normal;
}

@keyframes banner-drop {
  from {
    translate: 0 -100%;
  }
}
