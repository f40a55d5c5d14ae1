- headword: ἐπιφανής
  rank: 1824
  partOfSpeech: adjective
  principalParts: ἐπιφανές
  senses:
    - illustre
    - visible, manifeste
  descendants: [Épiphanie]
- headword: διαφυλάσσω
  rank: 1826
  partOfSpeech: verb
  senses:
    - garder avec soin, préserver
- headword: ἀνατρέπω
  rank: 1827
  partOfSpeech: verb
  senses:
    - renverser, ruiner
- headword: στρατηγέω
  rank: 1831
  partOfSpeech: verb
  senses:
    - être général, commander une armée
  descendants: [stratagème]
- headword: ἑκατέρωθεν
  rank: 1835
  partOfSpeech: adverb
  senses:
    - des deux côtés
- headword: μέγαρον
  rank: 1836
  partOfSpeech: noun
  gender: neuter
  principalParts: μεγάρου
  senses:
    - grande salle
    - palais (au pluriel)
  descendants: [mégaron]
- headword: ὅριον
  rank: 1838
  partOfSpeech: noun
  gender: neuter
  principalParts: ὁρίου
  senses:
    - limite, frontière
    - territoire (au pluriel)
- headword: μίξις
  rank: 1839
  partOfSpeech: noun
  gender: feminine
  principalParts: μίξεως
  senses:
    - mélange
    - union
- headword: καταφεύγω
  rank: 1842
  partOfSpeech: verb
  senses:
    - se réfugier
    - recourir à
- headword: πρόδηλος
  rank: 1844
  partOfSpeech: adjective
  principalParts: πρόδηλον
  senses:
    - évident, manifeste
- headword: μηδέποτε
  rank: 1845
  partOfSpeech: adverb
  senses:
    - jamais
- headword: παράδοξος
  rank: 1849
  partOfSpeech: adjective
  principalParts: παράδοξον
  senses:
    - inattendu, extraordinaire
  descendants: [paradoxe]
- headword: δυσχεραίνω
  rank: 1855
  partOfSpeech: verb
  senses:
    - supporter avec peine, être mécontent
- headword: μήποτε
  rank: 1856
  partOfSpeech: adverb
  senses:
    - jamais
    - de peur que
    - peut-être
- headword: νύκτωρ
  rank: 1857
  partOfSpeech: adverb
  senses:
    - de nuit
- headword: εὐτυχέω
  rank: 1858
  partOfSpeech: verb
  senses:
    - avoir de la chance, réussir
- headword: οἴκοι
  rank: 1859
  partOfSpeech: adverb
  senses:
    - à la maison, chez soi
- headword: ἄγε
  rank: 1860
  partOfSpeech: interjection
  senses:
    - allons !
- headword: ἐπιζεύγνυμι
  rank: 1864
  partOfSpeech: verb
  senses:
    - joindre, relier
- headword: καταπλάσσω
  rank: 1866
  partOfSpeech: verb
  senses:
    - enduire, appliquer un emplâtre
  descendants: [cataplasme]
- headword: ἔχθρα
  rank: 1868
  partOfSpeech: noun
  gender: feminine
  principalParts: ἔχθρας
  senses:
    - haine, hostilité
- headword: ἐπικρατέω
  rank: 1875
  partOfSpeech: verb
  senses:
    - dominer, l'emporter
- headword: ἐπιγιγνώσκω
  rank: 1876
  partOfSpeech: verb
  senses:
    - reconnaître, découvrir
- headword: ἄρρωστος
  rank: 1878
  partOfSpeech: adjective
  principalParts: ἄρρωστον
  senses:
    - faible, malade
- headword: προσηγορία
  rank: 1879
  partOfSpeech: noun
  gender: feminine
  principalParts: προσηγορίας
  senses:
    - appellation, nom
    - salutation
- headword: συγγίγνομαι
  rank: 1882
  partOfSpeech: verb
  senses:
    - fréquenter, rencontrer
- headword: κατεσθίω
  rank: 1884
  partOfSpeech: verb
  senses:
    - dévorer
- headword: ἀφορμή
  rank: 1885
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀφορμῆς
  senses:
    - point de départ, occasion
    - ressources
- headword: χιλιάς
  rank: 1890
  partOfSpeech: noun
  gender: feminine
  principalParts: χιλιάδος
  senses:
    - millier
- headword: πολυτελής
  rank: 1895
  partOfSpeech: adjective
  principalParts: πολυτελές
  senses:
    - coûteux, somptueux
- headword: διάστασις
  rank: 1896
  partOfSpeech: noun
  gender: feminine
  principalParts: διαστάσεως
  senses:
    - séparation, intervalle
    - dimension
    - désaccord
  descendants: [diastase]
- headword: γεύω
  rank: 1898
  partOfSpeech: verb
  senses:
    - faire goûter
    - goûter (au moyen)
- headword: ἀποδέχομαι
  rank: 1899
  partOfSpeech: verb
  senses:
    - accepter, approuver
    - accueillir
- headword: σιγάω
  rank: 1901
  partOfSpeech: verb
  senses:
    - se taire
    - taire
- headword: συγγνώμη
  rank: 1906
  partOfSpeech: noun
  gender: feminine
  principalParts: συγγνώμης
  senses:
    - pardon, indulgence
- headword: ἀμήχανος
  rank: 1909
  partOfSpeech: adjective
  principalParts: ἀμήχανον
  senses:
    - sans ressources
    - impossible
    - prodigieux
- headword: σωλήν
  rank: 1913
  partOfSpeech: noun
  gender: masculine
  principalParts: σωλῆνος
  senses:
    - tuyau, conduit
    - couteau (coquillage)
  descendants: [solénoïde, solen]
- headword: κατάκειμαι
  rank: 1914
  partOfSpeech: verb
  senses:
    - être couché
    - être à table
- headword: παραγγέλλω
  rank: 1919
  partOfSpeech: verb
  senses:
    - ordonner, transmettre un ordre
    - recommander
- headword: σφέτερος
  rank: 1923
  partOfSpeech: adjective
  principalParts: σφετέρα, σφέτερον
  senses:
    - leur, leur propre
- headword: ἁπαλός
  rank: 1927
  partOfSpeech: adjective
  principalParts: ἁπαλή, ἁπαλόν
  senses:
    - tendre, délicat
- headword: πονηρία
  rank: 1929
  partOfSpeech: noun
  gender: feminine
  principalParts: πονηρίας
  senses:
    - méchanceté, vice
    - mauvais état
- headword: ὀνίνημι
  rank: 1934
  partOfSpeech: verb
  senses:
    - être utile, aider
    - profiter de (au moyen)
- headword: ἀκόλαστος
  rank: 1935
  partOfSpeech: adjective
  principalParts: ἀκόλαστον
  senses:
    - intempérant, sans retenue
- headword: οἴκαδε
  rank: 1936
  partOfSpeech: adverb
  senses:
    - vers la maison, vers sa patrie
- headword: φλεβοτομία
  rank: 1938
  partOfSpeech: noun
  gender: feminine
  principalParts: φλεβοτομίας
  senses:
    - saignée
  descendants: [phlébotomie]
- headword: αἰσθητικός
  rank: 1939
  partOfSpeech: adjective
  principalParts: αἰσθητική, αἰσθητικόν
  senses:
    - capable de sentir, sensitif
  descendants: [esthétique]
- headword: μεταδίδωμι
  rank: 1944
  partOfSpeech: verb
  senses:
    - donner une part, communiquer
- headword: προσποιέομαι
  rank: 1945
  partOfSpeech: verb
  morphology: { corpusLemma: προσποιέω }
  senses:
    - faire semblant, feindre
    - s'attribuer, se concilier
- headword: μεταβαίνω
  rank: 1947
  partOfSpeech: verb
  senses:
    - passer ailleurs, se déplacer
- headword: ἐπιτείνω
  rank: 1951
  partOfSpeech: verb
  senses:
    - tendre, intensifier
- headword: αἶψα
  rank: 1952
  partOfSpeech: adverb
  senses:
    - aussitôt, vite
- headword: μικρότης
  rank: 1954
  partOfSpeech: noun
  gender: feminine
  principalParts: μικρότητος
  senses:
    - petitesse
- headword: δυσκρασία
  rank: 1958
  partOfSpeech: noun
  gender: feminine
  principalParts: δυσκρασίας
  senses:
    - mauvais mélange des humeurs, déséquilibre
  descendants: [dyscrasie]
- headword: πεντακόσιοι
  rank: 1960
  partOfSpeech: numeral
  senses:
    - cinq cents
- headword: διαιτάω
  rank: 1962
  partOfSpeech: verb
  senses:
    - soumettre à un régime
    - arbitrer
    - vivre, séjourner (au passif)
- headword: προΐστημι
  rank: 1966
  partOfSpeech: verb
  senses:
    - placer devant
    - diriger, protéger (au moyen)
  descendants: [prostate]
- headword: ἔδεσμα
  rank: 1968
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐδέσματος
  senses:
    - mets, aliment
- headword: σωτήριος
  rank: 1974
  partOfSpeech: adjective
  principalParts: σωτήριον
  senses:
    - salutaire, qui sauve
- headword: ἐπιδέω
  rank: 1977
  partOfSpeech: verb
  senses:
    - bander, attacher
- headword: ἀντέχω
  rank: 1978
  partOfSpeech: verb
  senses:
    - résister, tenir bon
    - s'attacher à (au moyen)
- headword: προσδέω
  rank: 1980
  partOfSpeech: verb
  senses:
    - manquer encore de
    - avoir besoin en outre (au moyen)
- headword: παιδιά
  rank: 1985
  partOfSpeech: noun
  gender: feminine
  principalParts: παιδιᾶς
  senses:
    - jeu, amusement
- headword: ξηρότης
  rank: 1987
  partOfSpeech: noun
  gender: feminine
  principalParts: ξηρότητος
  senses:
    - sécheresse
- headword: ζηλόω
  rank: 1988
  partOfSpeech: verb
  senses:
    - chercher à égaler, imiter
    - envier
  descendants: [zélote]
- headword: εὖτε
  rank: 1990
  partOfSpeech: conjunction
  senses:
    - lorsque
    - comme
- headword: ὑποβάλλω
  rank: 1993
  partOfSpeech: verb
  senses:
    - mettre dessous, soumettre
    - suggérer
- headword: καταγελάω
  rank: 1995
  partOfSpeech: verb
  senses:
    - se moquer de
- headword: πενία
  rank: 1998
  partOfSpeech: noun
  gender: feminine
  principalParts: πενίας
  senses:
    - pauvreté
  descendants: [leucopénie]
- headword: συγχέω
  rank: 2003
  partOfSpeech: verb
  senses:
    - confondre, brouiller
    - bouleverser
- headword: ἰώ
  rank: 2004
  partOfSpeech: interjection
  senses:
    - ah !, hélas !
- headword: ἔμψυχος
  rank: 2005
  partOfSpeech: adjective
  principalParts: ἔμψυχον
  senses:
    - animé, vivant
- headword: τρυφή
  rank: 2006
  partOfSpeech: noun
  gender: feminine
  principalParts: τρυφῆς
  senses:
    - luxe, mollesse
- headword: δανείζω
  rank: 2007
  partOfSpeech: verb
  senses:
    - prêter
    - emprunter (au moyen)
- headword: καταμανθάνω
  rank: 2010
  partOfSpeech: verb
  senses:
    - examiner, comprendre
- headword: ἄτακτος
  rank: 2011
  partOfSpeech: adjective
  principalParts: ἄτακτον
  senses:
    - désordonné, indiscipliné
- headword: πυκνότης
  rank: 2017
  partOfSpeech: noun
  gender: feminine
  principalParts: πυκνότητος
  senses:
    - densité
    - fréquence
- headword: ὑπηρετέω
  rank: 2021
  partOfSpeech: verb
  senses:
    - servir, aider
- headword: ἐκφύω
  rank: 2027
  partOfSpeech: verb
  senses:
    - faire naître
    - naître de, pousser (au moyen)
- headword: διαμαρτάνω
  rank: 2029
  partOfSpeech: verb
  senses:
    - se tromper
    - manquer, échouer
- headword: διαλλάσσω
  rank: 2031
  partOfSpeech: verb
  senses:
    - réconcilier
    - échanger
    - différer
- headword: μουσική
  rank: 2032
  partOfSpeech: noun
  gender: feminine
  principalParts: μουσικῆς
  senses:
    - musique
    - arts des Muses, culture
  descendants: [musique]
- headword: τυφλός
  rank: 2034
  partOfSpeech: adjective
  principalParts: τυφλή, τυφλόν
  senses:
    - aveugle
- headword: ὑπεροχή
  rank: 2035
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑπεροχῆς
  senses:
    - supériorité
    - excès
- headword: τετράπους
  rank: 2038
  partOfSpeech: adjective
  principalParts: τετράπουν
  senses:
    - à quatre pattes, quadrupède
  descendants: [tétrapode]
- headword: τεταρταῖος
  rank: 2041
  partOfSpeech: adjective
  principalParts: τεταρταία, τεταρταῖον
  senses:
    - du quatrième jour
    - quarte (fièvre)
- headword: ἄτιμος
  rank: 2042
  partOfSpeech: adjective
  principalParts: ἄτιμον
  senses:
    - sans honneur, méprisé
    - privé des droits civiques
- headword: μήπω
  rank: 2044
  partOfSpeech: adverb
  senses:
    - pas encore
- headword: ἐξαμαρτάνω
  rank: 2045
  partOfSpeech: verb
  senses:
    - commettre une faute, se tromper
- headword: ἀνιάω
  rank: 2047
  partOfSpeech: verb
  senses:
    - affliger, chagriner
- headword: διασπάω
  rank: 2051
  partOfSpeech: verb
  senses:
    - déchirer, mettre en pièces
    - disperser
- headword: ἀπειλέω
  rank: 2052
  partOfSpeech: verb
  senses:
    - menacer
- headword: ἐπιρρέω
  rank: 2053
  partOfSpeech: verb
  senses:
    - affluer, couler sur
- headword: συμπλέκω
  rank: 2054
  partOfSpeech: verb
  senses:
    - entrelacer, lier
    - en venir aux mains (au passif)
- headword: ἔκκρισις
  rank: 2058
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐκκρίσεως
  senses:
    - excrétion, évacuation
- headword: προσίημι
  rank: 2059
  partOfSpeech: verb
  senses:
    - laisser approcher
    - admettre, accepter (au moyen)
- headword: ἀφοράω
  rank: 2060
  partOfSpeech: verb
  senses:
    - regarder vers, voir de loin
- headword: ἔκγονος
  rank: 2061
  partOfSpeech: noun
  gender: masculine
  principalParts: ἐκγόνου
  senses:
    - descendant, enfant
- headword: προθυμία
  rank: 2065
  partOfSpeech: noun
  gender: feminine
  principalParts: προθυμίας
  senses:
    - ardeur, empressement
- headword: διανέμω
  rank: 2066
  partOfSpeech: verb
  senses:
    - distribuer, partager
