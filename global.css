@tailwind components;
@tailwind utilities;
