- headword: ἀνθέλκω
  rank: 7902
  partOfSpeech: verb
  senses:
    - tirer en sens contraire
- headword: συλλογιστικός
  rank: 7903
  partOfSpeech: adjective
  principalParts: συλλογιστική, συλλογιστικόν
  senses:
    - qui concerne le raisonnement
  descendants: [syllogistique]
- headword: ἄμεσος
  rank: 7904
  partOfSpeech: adjective
  principalParts: ἄμεσον
  senses:
    - immédiat, sans intermédiaire
- headword: παρεκτείνω
  rank: 7905
  partOfSpeech: verb
  senses:
    - étendre le long de
- headword: σολοικίζω
  rank: 7906
  partOfSpeech: verb
  senses:
    - faire des fautes de langue
  descendants: [solécisme]
- headword: ὁρμιά
  rank: 7907
  partOfSpeech: noun
  gender: feminine
  principalParts: ὁρμιᾶς
  senses:
    - ligne de pêche
- headword: δημαρχία
  rank: 7908
  partOfSpeech: noun
  gender: feminine
  principalParts: δημαρχίας
  senses:
    - charge de chef de dème
    - tribunat de la plèbe
- headword: αἰχμαλωτεύω
  rank: 7909
  partOfSpeech: verb
  senses:
    - faire prisonnier
- headword: ἐξουδενόω
  rank: 7910
  partOfSpeech: verb
  senses:
    - mépriser, compter pour rien
- headword: δογματίζω
  rank: 7911
  partOfSpeech: verb
  senses:
    - soutenir une doctrine
    - décréter
  descendants: [dogmatiser]
- headword: ἐπίσης
  rank: 7913
  partOfSpeech: adverb
  senses:
    - également
- headword: πεσσός
  rank: 7914
  partOfSpeech: noun
  gender: masculine
  principalParts: πεσσοῦ
  senses:
    - pion, jeton
    - tampon médicinal
  descendants: [pessaire]
- headword: ἐδητύς
  rank: 7915
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐδητύος
  senses:
    - nourriture
- headword: παράκοιτις
  rank: 7919
  partOfSpeech: noun
  gender: feminine
  principalParts: παρακοίτιος
  senses:
    - épouse
- headword: δακρυόεις
  rank: 7922
  partOfSpeech: adjective
  principalParts: δακρυόεσσα, δακρυόεν
  senses:
    - en larmes
    - qui fait pleurer
- headword: ἐλελίζω
  rank: 7923
  partOfSpeech: verb
  senses:
    - faire tournoyer, ébranler
    - pousser le cri de guerre (homonyme)
- headword: ἄχνη
  rank: 7924
  partOfSpeech: noun
  gender: feminine
  principalParts: ἄχνης
  senses:
    - écume
    - balle du grain
- headword: χύσις
  rank: 7925
  partOfSpeech: noun
  gender: feminine
  principalParts: χύσεως
  senses:
    - action de verser, écoulement
    - amas
- headword: ἄροτος
  rank: 7928
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀρότου
  senses:
    - labour
- headword: ὀροφή
  rank: 7930
  partOfSpeech: noun
  gender: feminine
  principalParts: ὀροφῆς
  senses:
    - toit, plafond
- headword: καγχαλάω
  rank: 7931
  partOfSpeech: verb
  senses:
    - rire aux éclats, exulter
- headword: ἐπιβρίθω
  rank: 7932
  partOfSpeech: verb
  senses:
    - peser sur, s'abattre
- headword: ὀρεύς
  rank: 7933
  partOfSpeech: noun
  gender: masculine
  principalParts: ὀρέως
  senses:
    - mulet
- headword: ὀρεκτός
  rank: 7934
  partOfSpeech: adjective
  principalParts: ὀρεκτή, ὀρεκτόν
  senses:
    - désirable
    - tendu en avant
- headword: νηνεμία
  rank: 7935
  partOfSpeech: noun
  gender: feminine
  principalParts: νηνεμίας
  senses:
    - absence de vent, calme
- headword: ἀπαράσσω
  rank: 7936
  partOfSpeech: verb
  senses:
    - abattre d'un coup, trancher
- headword: ῥιπίζω
  rank: 7938
  partOfSpeech: verb
  senses:
    - éventer, attiser
- headword: ἐπικρεμάννυμι
  rank: 7940
  partOfSpeech: verb
  senses:
    - suspendre au-dessus
- headword: διόλου
  rank: 7942
  partOfSpeech: adverb
  senses:
    - entièrement
- headword: διοράω
  rank: 7944
  partOfSpeech: verb
  senses:
    - voir à travers, discerner
- headword: ἐκπίμπλημι
  rank: 7945
  partOfSpeech: verb
  senses:
    - remplir
    - accomplir
- headword: δύσλυτος
  rank: 7946
  partOfSpeech: adjective
  principalParts: δύσλυτον
  senses:
    - difficile à dénouer
- headword: ἐπιφθέγγομαι
  rank: 7948
  partOfSpeech: verb
  senses:
    - dire ensuite, prononcer
- headword: εὐμαθής
  rank: 7950
  partOfSpeech: adjective
  principalParts: εὐμαθές
  senses:
    - qui apprend facilement
    - facile à comprendre
- headword: ἐκπετάννυμι
  rank: 7951
  partOfSpeech: verb
  senses:
    - déployer, étendre
- headword: ἀνορθόω
  rank: 7952
  partOfSpeech: verb
  senses:
    - redresser, restaurer
- headword: ἀποκωλύω
  rank: 7953
  partOfSpeech: verb
  senses:
    - empêcher
- headword: ἐξέργω
  rank: 7954
  partOfSpeech: verb
  senses:
    - exclure, empêcher
- headword: ἐξακοντίζω
  rank: 7956
  partOfSpeech: verb
  senses:
    - lancer, darder
- headword: ἔμπληκτος
  rank: 7958
  partOfSpeech: adjective
  principalParts: ἔμπληκτον
  senses:
    - stupide, égaré
    - inconstant
- headword: προὔργου
  rank: 7959
  partOfSpeech: adverb
  senses:
    - utilement, à propos
- headword: καθοπλίζω
  rank: 7960
  partOfSpeech: verb
  senses:
    - armer de pied en cap
- headword: σίδιον
  rank: 7961
  partOfSpeech: noun
  gender: neuter
  principalParts: σιδίου
  senses:
    - écorce de grenade
- headword: ἀβέλτερος
  rank: 7962
  partOfSpeech: adjective
  principalParts: ἀβέλτερον
  senses:
    - sot, niais
- headword: διαράσσω
  rank: 7963
  partOfSpeech: verb
  senses:
    - briser de part en part
- headword: λάβραξ
  rank: 7964
  partOfSpeech: noun
  gender: masculine
  principalParts: λάβρακος
  senses:
    - bar, loup de mer
- headword: κακοποιέω
  rank: 7965
  partOfSpeech: verb
  senses:
    - faire du mal
- headword: σκυτεύς
  rank: 7966
  partOfSpeech: noun
  gender: masculine
  principalParts: σκυτέως
  senses:
    - cordonnier
- headword: λιθιάω
  rank: 7967
  partOfSpeech: verb
  senses:
    - souffrir de calculs
  descendants: [lithiase]
- headword: ἤγουν
  rank: 7968
  partOfSpeech: conjunction
  senses:
    - c'est-à-dire
- headword: προμηθέομαι
  rank: 7969
  partOfSpeech: verb
  senses:
    - veiller à, prendre soin d'avance
- headword: πτύαλον
  rank: 7970
  partOfSpeech: noun
  gender: neuter
  principalParts: πτυάλου
  senses:
    - salive, crachat
  descendants: [ptyaline]
- headword: ὑποκλύζω
  rank: 7971
  partOfSpeech: verb
  senses:
    - laver par en dessous, donner un lavement
- headword: ἐγκαταλαμβάνω
  rank: 7972
  partOfSpeech: verb
  senses:
    - surprendre dans, enfermer
- headword: κεφαλαλγής
  rank: 7973
  partOfSpeech: adjective
  principalParts: κεφαλαλγές
  senses:
    - qui donne mal à la tête
    - qui a mal à la tête
- headword: διείρω
  rank: 7974
  partOfSpeech: verb
  senses:
    - faire passer à travers, enfiler
- headword: ἀσχήμων
  rank: 7975
  partOfSpeech: adjective
  principalParts: ἄσχημον
  senses:
    - laid, difforme
    - indécent
- headword: κροταφίτης
  rank: 7976
  partOfSpeech: noun
  gender: masculine
  principalParts: κροταφίτου
  senses:
    - muscle de la tempe
- headword: φιλοπονία
  rank: 7977
  partOfSpeech: noun
  gender: feminine
  principalParts: φιλοπονίας
  senses:
    - amour du travail
- headword: θεωρητός
  rank: 7978
  partOfSpeech: adjective
  principalParts: θεωρητή, θεωρητόν
  senses:
    - observable
    - accessible à la pensée
- headword: σημειόω
  rank: 7979
  partOfSpeech: verb
  senses:
    - marquer
    - noter, interpréter un signe (au moyen)
- headword: ἕψημα
  rank: 7980
  partOfSpeech: noun
  gender: neuter
  principalParts: ἑψήματος
  senses:
    - aliment bouilli
    - vin cuit
- headword: νεκρόω
  rank: 7981
  partOfSpeech: verb
  senses:
    - faire mourir, rendre inerte
  descendants: [nécrose]
- headword: κτίστης
  rank: 7982
  partOfSpeech: noun
  gender: masculine
  principalParts: κτίστου
  senses:
    - fondateur
    - créateur
- headword: συστρατιώτης
  rank: 7983
  partOfSpeech: noun
  gender: masculine
  principalParts: συστρατιώτου
  senses:
    - compagnon d'armes
- headword: καταπραΰνω
  rank: 7984
  partOfSpeech: verb
  morphology: { corpusLemma: καταπραύνω }
  senses:
    - apaiser, adoucir
- headword: ἐπισύρω
  rank: 7985
  partOfSpeech: verb
  senses:
    - traîner derrière soi
    - bâcler
- headword: ἀντίγραφον
  rank: 7986
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀντιγράφου
  senses:
    - copie
- headword: ἐλευθεριότης
  rank: 7988
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐλευθεριότητος
  senses:
    - générosité, libéralité
- headword: ἀσύμφωνος
  rank: 7989
  partOfSpeech: adjective
  principalParts: ἀσύμφωνον
  senses:
    - discordant, en désaccord
- headword: ἀνελευθερία
  rank: 7991
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀνελευθερίας
  senses:
    - bassesse
    - avarice
- headword: ἐλεγεῖον
  rank: 7992
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐλεγείου
  senses:
    - distique élégiaque
- headword: ἐπιποθέω
  rank: 7993
  partOfSpeech: verb
  senses:
    - désirer vivement, regretter
- headword: νομικός
  rank: 7994
  partOfSpeech: adjective
  principalParts: νομική, νομικόν
  senses:
    - juridique
    - juriste (comme nom)
- headword: ἀξιόμαχος
  rank: 7995
  partOfSpeech: adjective
  principalParts: ἀξιόμαχον
  senses:
    - de taille à combattre
- headword: ἐφικτός
  rank: 7998
  partOfSpeech: adjective
  principalParts: ἐφικτή, ἐφικτόν
  senses:
    - accessible, possible
- headword: ἀκατάληπτος
  rank: 7999
  partOfSpeech: adjective
  principalParts: ἀκατάληπτον
  senses:
    - insaisissable, incompréhensible
- headword: ἐπιλογίζομαι
  rank: 8000
  partOfSpeech: verb
  senses:
    - réfléchir, tenir compte de
- headword: τετραγωνικός
  rank: 8001
  partOfSpeech: adjective
  principalParts: τετραγωνική, τετραγωνικόν
  senses:
    - carré, du carré
- headword: μεγαλωσύνη
  rank: 8002
  partOfSpeech: noun
  gender: feminine
  principalParts: μεγαλωσύνης
  senses:
    - grandeur, majesté
- headword: δεκτός
  rank: 8003
  partOfSpeech: adjective
  principalParts: δεκτή, δεκτόν
  senses:
    - agréé, acceptable
- headword: γένημα
  rank: 8004
  partOfSpeech: noun
  gender: neuter
  principalParts: γενήματος
  senses:
    - produit de la terre, récolte
- headword: σάρισα
  rank: 8006
  partOfSpeech: noun
  gender: feminine
  principalParts: σαρίσης
  senses:
    - longue pique macédonienne
  descendants: [sarisse]
- headword: ἀντεξετάζω
  rank: 8007
  partOfSpeech: verb
  senses:
    - comparer, confronter
- headword: ἀδιάστατος
  rank: 8008
  partOfSpeech: adjective
  principalParts: ἀδιάστατον
  senses:
    - sans dimension
    - continu
- headword: διαφορητικός
  rank: 8009
  partOfSpeech: adjective
  principalParts: διαφορητική, διαφορητικόν
  senses:
    - qui dissipe, qui fait transpirer
  descendants: [diaphorétique]
- headword: ὠταλγία
  rank: 8010
  partOfSpeech: noun
  gender: feminine
  principalParts: ὠταλγίας
  senses:
    - mal d'oreille
  descendants: [otalgie]
- headword: ἀφήγησις
  rank: 8011
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀφηγήσεως
  senses:
    - récit
- headword: πατρίκιος
  rank: 8012
  partOfSpeech: noun
  gender: masculine
  principalParts: πατρικίου
  senses:
    - patricien (à Rome)
- headword: ὑπέκ
  rank: 8017
  partOfSpeech: preposition
  senses:
    - de dessous, hors de
- headword: ἀνερωτάω
  rank: 8019
  partOfSpeech: verb
  senses:
    - interroger
- headword: κληδών
  rank: 8020
  partOfSpeech: noun
  gender: feminine
  principalParts: κληδόνος
  senses:
    - présage tiré d'une parole
    - rumeur, renommée
- headword: νιφετός
  rank: 8021
  partOfSpeech: noun
  gender: masculine
  principalParts: νιφετοῦ
  senses:
    - chute de neige
- headword: χερείων
  rank: 8022
  partOfSpeech: adjective
  principalParts: χέρειον
  senses:
    - pire, inférieur
- headword: ὀκτωκαιδέκατος
  rank: 8023
  partOfSpeech: adjective
  principalParts: ὀκτωκαιδεκάτη, ὀκτωκαιδέκατον
  senses:
    - dix-huitième
- headword: δυοκαίδεκα
  rank: 8024
  partOfSpeech: numeral
  senses:
    - douze
- headword: λάϊνος
  rank: 8025
  partOfSpeech: adjective
  principalParts: λαΐνη, λάϊνον
  senses:
    - de pierre
- headword: εἰσαφικνέομαι
  rank: 8026
  partOfSpeech: verb
  senses:
    - arriver dans
- headword: ἀναμετρέω
  rank: 8027
  partOfSpeech: verb
  senses:
    - mesurer
    - parcourir de nouveau
- headword: περίδρομος
  rank: 8029
  partOfSpeech: adjective
  principalParts: περίδρομον
  senses:
    - qui court autour, circulaire
