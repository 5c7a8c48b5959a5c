import csv
import io


def read_csv(response):
    """Return the rows of a CSV download as dictionaries."""
    assert response.status_code == 200, response.text
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))
