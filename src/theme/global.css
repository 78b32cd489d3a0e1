@tailwind base;
@tailwind components;
@tailwind utilities;

/* The reset above would make placeholders too pale to read in a browser. */
@layer base {
  input::placeholder,
  textarea::placeholder {
    color: theme("colors.muted");
  }
}
