"""Parses uploaded files. Imports nothing else of Farelane, so that the parser process stays small."""
