- headword: Sphinx
  originalName: Σφίγξ
  category: creature
  minLevel: 2
  child: Le monstre à corps de lion qui posait une devinette aux voyageurs.
  text: "Monstre ailé à tête de femme et à corps de lion, qui posait une énigme aux Thébains. Il se tua quand Œdipe répondit : « l'homme »."
  otherNames: [Sphinge]
  related: [Œdipe]
- headword: Sirènes
  originalName: Σειρῆνες
  category: creature
  minLevel: 1
  child: Les femmes-oiseaux dont le chant attire les marins.
  text: Femmes-oiseaux dont le chant attire les marins vers la mort. Ulysse les écouta attaché au mât, après avoir bouché de cire les oreilles de ses compagnons.
  related: [Ulysse]
- headword: centaure
  originalName: Κένταυρος
  category: creature
  minLevel: 1
  child: Un être moitié homme, moitié cheval.
  text: Être à buste d'homme et à corps de cheval. Ce peuple brutal de Thessalie fut vaincu par les Lapithes.
  related: [Chiron, Thessalie, Lapithes]
- headword: Chiron
  originalName: Χείρων
  category: creature
  minLevel: 2
  child: Le sage centaure qui fut le maître d'Achille.
  text: Centaure sage et savant, éducateur d'Achille, de Jason et d'Asclépios. Blessé par une flèche d'Héraclès, il renonça à l'immortalité.
  related: [Achille, Jason, Asclépios, Héraclès, centaure]
- headword: Nessos
  originalName: Νέσσος
  category: creature
  minLevel: 4
  child: Le centaure dont le sang empoisonna la tunique d'Héraclès.
  text: Centaure tué par Héraclès pour avoir voulu enlever Déjanire. Il fit passer son sang empoisonné pour un philtre d'amour.
  otherNames: [Nessus]
  related: [Héraclès, Déjanire, centaure]
- headword: satyre
  originalName: σάτυρος
  category: creature
  minLevel: 3
  child: Un joyeux habitant des bois, avec une queue et des oreilles pointues.
  text: Génie des bois, à queue et à oreilles d'animal, du cortège de Dionysos. D'abord proche du cheval, il reçut plus tard des traits de bouc.
  related: [Dionysos]
  words: [σάτυρος]
- headword: Silène
  originalName: Σειληνός
  category: creature
  minLevel: 4
  child: Le vieux compagnon de Dionysos, qui voyage sur un âne.
  text: Vieillard ventru, ivre et sage, père nourricier de Dionysos. Le roi Midas le captura pour l'interroger.
  related: [Dionysos, Midas]
- headword: Marsyas
  originalName: Μαρσύας
  category: creature
  minLevel: 4
  child: Le satyre qui osa défier Apollon en musique.
  text: Satyre de Phrygie qui défia Apollon avec son aulos. Vaincu, il fut écorché vif.
  related: [Phrygie, Apollon, aulos, satyre]
- headword: nymphe
  originalName: νύμφη
  category: creature
  minLevel: 2
  child: Le nom de toute jeune déesse de la nature.
  text: Nom général des divinités féminines qui peuplent la nature. Elles habitent les eaux, les bois et les monts, et accompagnent souvent Artémis.
  related: [naïade, dryade, Artémis]
  words: [νύμφη]
- headword: naïade
  originalName: Ναϊάς
  category: creature
  minLevel: 3
  child: Une jeune déesse qui vit dans une source ou une rivière.
  text: Nymphe des sources et des eaux douces. On attribuait souvent à ses eaux le pouvoir de guérir.
  related: [nymphe]
- headword: dryade
  originalName: Δρυάς
  category: creature
  minLevel: 3
  child: Une jeune déesse qui vit dans les arbres.
  text: Nymphe des arbres et des forêts. Son nom vient de celui du chêne.
  related: [nymphe]
  words: [δρῦς]
- headword: Chimère
  originalName: Χίμαιρα
  category: creature
  minLevel: 2
  child: Le monstre cracheur de feu, à la fois lion, chèvre et serpent.
  text: Monstre cracheur de feu, tenant du lion, de la chèvre et du serpent. Bellérophon le tua en Lycie, monté sur Pégase.
  related: [Bellérophon, Pégase]
- headword: hydre de Lerne
  originalName: Λερναία Ὕδρα
  category: creature
  minLevel: 1
  child: Le serpent dont les têtes repoussent quand on les coupe.
  text: Serpent des marais dont les têtes repoussaient une fois tranchées. Héraclès le tua avec l'aide d'Iolaos et trempa ses flèches dans son venin.
  related: [Héraclès, Iolaos]
- headword: lion de Némée
  originalName: Νεμεαῖος λέων
  category: creature
  minLevel: 1
  child: Le fauve qu'Héraclès étouffa et dont il porta la peau.
  text: Fauve à la peau invulnérable, étouffé par Héraclès. Ce fut le premier des douze travaux.
  related: [Héraclès, douze travaux]
  words: [λέων]
- headword: sanglier d'Érymanthe
  originalName: Ἐρυμάνθιος κάπρος
  category: creature
  minLevel: 3
  child: L'énorme cochon sauvage qu'Héraclès attrapa dans la neige.
  text: Bête d'Arcadie qu'Héraclès captura en l'épuisant dans la neige. À sa vue, Eurysthée se cacha dans une jarre.
  related: [Arcadie, Héraclès, Eurysthée]
- headword: biche de Cérynie
  originalName: Κερυνῖτις ἔλαφος
  category: creature
  minLevel: 3
  child: La bête aux cornes d'or qu'Héraclès poursuivit pendant un an.
  text: Bête aux cornes d'or, consacrée à Artémis. Héraclès la poursuivit un an pour la prendre vivante.
  related: [Artémis, Héraclès]
- headword: oiseaux du lac Stymphale
  originalName: Στυμφαλίδες ὄρνιθες
  category: creature
  minLevel: 3
  child: Les bêtes à plumes qu'Héraclès effraya avec des castagnettes de bronze.
  text: Volatiles qui infestaient un marais d'Arcadie. Héraclès les fit lever avec des castagnettes de bronze, puis les abattit de ses flèches.
  related: [Arcadie, Héraclès]
- headword: taureau de Crète
  originalName: Κρὴς ταῦρος
  category: creature
  minLevel: 3
  child: La bête furieuse sortie de la mer, père du Minotaure.
  text: Bête envoyée à Minos par Poséidon, père du Minotaure. Héraclès la captura, puis Thésée la dompta à Marathon.
  related: [Minos, Poséidon, Minotaure, Héraclès, Thésée]
- headword: juments de Diomède
  originalName: Διομήδους ἵπποι
  category: creature
  minLevel: 3
  child: Les chevaux mangeurs d'hommes capturés par Héraclès.
  text: Cavales qu'un roi de Thrace nourrissait de chair humaine. Leur capture est l'un des douze travaux d'Héraclès.
  related: [douze travaux, Héraclès]
- headword: Géryon
  originalName: Γηρυόνης
  category: creature
  minLevel: 3
  child: Le géant à trois corps dont Héraclès prit les bœufs.
  text: Géant à trois corps, dont Héraclès enleva les bœufs. Il habitait l'île d'Érythie, à l'extrême occident.
  related: [Héraclès]
- headword: Gorgones
  originalName: Γοργόνες
  category: creature
  minLevel: 2
  child: Les trois sœurs aux cheveux de serpents.
  text: Trois sœurs à chevelure de serpents, dont le regard pétrifie. Sthéno et Euryalé étaient immortelles, mais non Méduse.
  related: [Méduse]
- headword: Grées
  originalName: Γραῖαι
  category: creature
  minLevel: 4
  child: Les trois vieilles sœurs qui se partagent un œil et une dent.
  text: Trois sœurs nées vieilles, qui se partagent un œil et une dent. Persée les leur déroba pour apprendre son chemin.
  related: [Persée]
- headword: Harpies
  originalName: Ἅρπυιαι
  category: creature
  minLevel: 3
  child: Les femmes ailées qui volaient les repas d'un roi aveugle.
  text: Ravisseuses ailées qui volaient ou souillaient les repas de Phinée. Les fils de Borée les chassèrent.
  otherNames: [Harpyes]
  related: [Phinée, Borée]
- headword: Charybde
  originalName: Χάρυβδις
  category: creature
  minLevel: 3
  child: Le monstre qui avale la mer dans un énorme tourbillon.
  text: Monstre qui engloutit et recrache la mer trois fois par jour. On situait ce gouffre dans le détroit de Messine, face à Scylla.
  related: [Scylla]
- headword: Scylla
  originalName: Σκύλλα
  category: creature
  minLevel: 3
  child: Le monstre à six têtes qui attrape les marins depuis son rocher.
  text: Monstre marin à six têtes, embusqué dans un rocher face à Charybde. Il dévora six compagnons d'Ulysse.
  related: [Charybde, Ulysse]
- headword: Polyphème
  originalName: Πολύφημος
  category: creature
  minLevel: 2
  child: Le Cyclope à qui Ulysse fit croire qu'il s'appelait Personne.
  text: Cyclope, fils de Poséidon, enivré puis aveuglé par Ulysse. Ses prisonniers s'échappèrent sous le ventre de ses béliers.
  related: [Cyclope, Poséidon, Ulysse]
- headword: Lestrygons
  originalName: Λαιστρυγόνες
  category: creature
  minLevel: 4
  child: Le peuple d'ogres qui écrasa les bateaux d'Ulysse avec des rochers.
  text: Peuple d'ogres qui fracassa la flotte d'Ulysse à coups de rochers. Un seul navire leur échappa.
  related: [Ulysse]
- headword: Géants
  originalName: Γίγαντες
  category: creature
  minLevel: 3
  child: Les immenses fils de la Terre, aux jambes en forme de serpents.
  text: Fils de Gaïa nés du sang d'Ouranos, qui attaquèrent les Olympiens. Les dieux ne purent les vaincre qu'avec l'aide d'Héraclès.
  related: [Gigantomachie, Gaïa, Ouranos, Héraclès]
- headword: Hécatonchires
  originalName: Ἑκατόγχειρες
  category: creature
  minLevel: 4
  child: Les trois frères qui ont chacun cent bras.
  text: Trois frères à cent bras et à cinquante têtes. Alliés de Zeus, ils gardent les Titans dans le Tartare.
  otherNames: [Cent-Bras]
  related: [Zeus, Titans, Tartare]
  words: [χείρ]
- headword: Typhon
  originalName: Τυφῶν
  category: creature
  minLevel: 3
  child: Le monstre aux cent têtes de serpent qui faillit vaincre Zeus.
  text: Monstre à cent têtes de serpent, qui disputa à Zeus le pouvoir suprême. Ce dernier fils de Gaïa fut foudroyé.
  otherNames: [Typhée]
  related: [Zeus, Gaïa]
- headword: Échidna
  originalName: Ἔχιδνα
  category: creature
  minLevel: 4
  child: La femme-serpent, mère de nombreux monstres.
  text: Monstre mi-femme, mi-serpent, compagne de Typhon. Elle enfanta Orthros, Cerbère et l'hydre de Lerne.
  related: [Typhon, Orthros, Cerbère, hydre de Lerne]
- headword: Python
  originalName: Πύθων
  category: creature
  minLevel: 3
  child: Le grand serpent tué par Apollon à Delphes.
  text: Serpent monstrueux qu'Apollon tua à Delphes. Les Jeux pythiques célébraient cette victoire.
  related: [Apollon, Delphes, Jeux pythiques]
- headword: Argos aux cent yeux
  originalName: Ἄργος Πανόπτης
  category: creature
  minLevel: 3
  child: Le gardien qui voyait tout et ne dormait jamais tout entier.
  text: Gardien toujours en éveil, chargé par Héra de surveiller Io. Hermès le tua, et la déesse reporta ses yeux sur la queue du paon.
  otherNames: [Argus]
  related: [Héra, Io, Hermès]
- headword: Antée
  originalName: Ἀνταῖος
  category: creature
  minLevel: 4
  child: Le géant qui reprenait des forces en touchant le sol.
  text: Géant de Libye qui reprenait des forces en touchant la Terre, sa mère. Héraclès l'étouffa en le soulevant.
  related: [Héraclès]
- headword: Talos
  originalName: Τάλως
  category: creature
  minLevel: 3
  child: Le géant de bronze qui gardait la Crète.
  text: Géant de bronze qui faisait trois fois par jour le tour de la Crète. Médée causa sa perte au passage des Argonautes.
  related: [Crète, Médée, Argonautes]
- headword: Ladon
  originalName: Λάδων
  category: creature
  minLevel: 4
  child: Le serpent qui gardait les pommes d'or.
  text: Serpent gardien des pommes d'or des Hespérides. Selon une version, Héraclès le tua.
  related: [Hespérides, Héraclès]
- headword: Amalthée
  originalName: Ἀμάλθεια
  category: creature
  minLevel: 3
  child: La chèvre qui nourrit Zeus quand il était bébé.
  text: Chèvre qui allaita Zeus enfant, en Crète. Une de ses cornes devint la corne d'abondance.
  related: [Zeus, Crète]
- headword: phénix
  originalName: φοῖνιξ
  category: creature
  minLevel: 1
  child: L'oiseau merveilleux qui renaît de ses cendres.
  text: Oiseau fabuleux qui renaît après sa mort. Hérodote rapporte qu'il ne paraît en Égypte que tous les cinq cents ans.
  related: [Hérodote]
- headword: griffon
  originalName: γρύψ
  category: creature
  minLevel: 2
  child: Un animal à corps de lion, à tête et ailes d'aigle.
  text: Animal à corps de lion, à tête et à ailes d'aigle. Il passait pour garder l'or des pays du Nord.
  words: [γρύψ]
- headword: sanglier de Calydon
  originalName: Καλυδώνιος κάπρος
  category: creature
  minLevel: 4
  child: L'énorme bête chassée par Méléagre et Atalante.
  text: Bête envoyée par Artémis pour ravager l'Étolie. Atalante la blessa la première et Méléagre l'acheva.
  related: [Artémis, Étolie, Atalante, Méléagre]
- headword: Orthros
  originalName: Ὄρθρος
  category: creature
  minLevel: 5
  child: Le chien à deux têtes, frère de Cerbère.
  text: Chien à deux têtes qui gardait les bœufs de Géryon. Ce frère de Cerbère fut tué par Héraclès.
  otherNames: [Orthos]
  related: [Géryon, Cerbère, Héraclès]
- headword: Encelade
  originalName: Ἐγκέλαδος
  category: creature
  minLevel: 5
  child: Le géant qu'Athéna écrasa sous la Sicile.
  text: Géant qu'Athéna écrasa sous la Sicile pendant la Gigantomachie. Les feux de l'Etna passaient pour son souffle.
  related: [Athéna, Gigantomachie]
- headword: Lamia
  originalName: Λάμια
  category: creature
  minLevel: 5
  child: L'ogresse dont on parlait pour faire peur aux petits Grecs.
  text: Reine de Libye devenue une ogresse voleuse d'enfants. Aimée de Zeus, elle avait perdu les siens par la jalousie d'Héra.
  related: [Zeus, Héra]
- headword: hippocampe
  originalName: ἱππόκαμπος
  category: creature
  minLevel: 3
  child: Un cheval à queue de poisson, qui tire le char de Poséidon.
  text: Cheval marin à queue de poisson. Il tire le char de Poséidon et sert de monture aux Néréides.
  related: [Poséidon, Néréides]
  words: [ἱππόκαμπος, ἵππος]
- headword: dragon de Colchide
  category: creature
  minLevel: 3
  child: Le serpent qui gardait la Toison d'or sans jamais dormir.
  text: Serpent toujours éveillé qui gardait la Toison d'or. Médée l'endormit pour aider Jason.
  related: [Médée, Jason]
  words: [δράκων]
- headword: Argos chien d'Ulysse
  originalName: Ἄργος
  category: creature
  minLevel: 2
  child: Le vieil animal fidèle qui reconnut son maître après vingt ans.
  text: Vieil animal de chasse qui reconnaît son maître déguisé en mendiant, dans l'Odyssée. Il meurt aussitôt, après vingt ans d'attente.
  related: [Ulysse, Odyssée]
  words: [κύων]
- headword: guerre de Troie
  originalName: Τρωικὸς πόλεμος
  category: event
  minLevel: 1
  child: Les dix ans de combats des Grecs pour reprendre la belle Hélène.
  text: Conflit légendaire de dix ans, causé par l'enlèvement d'Hélène. Agamemnon y mène les Achéens contre la ville de Priam.
  related: [Iliade, Hélène, Agamemnon, Achéens, Priam]
- headword: cheval de Troie
  originalName: δούρειος ἵππος
  category: event
  minLevel: 1
  child: Le grand animal de bois où se cachèrent des guerriers grecs.
  text: Ruse par laquelle les Grecs, cachés dans un animal de bois, prirent la ville de Priam. Épéios le construisit, sur une idée attribuée à Ulysse.
  related: [Priam, Ulysse]
  words: [ἵππος]
- headword: jugement de Pâris
  originalName: Πάριδος κρίσις
  category: event
  minLevel: 3
  child: Le concours où un berger offrit une pomme à la plus belle déesse.
  text: Concours de beauté entre Héra, Athéna et Aphrodite, arbitré par un prince troyen. La dernière l'emporta en lui promettant Hélène.
  related: [Pâris, Héra, Athéna, Aphrodite, Hélène]
- headword: douze travaux
  originalName: Ἡρακλέους ἆθλοι
  category: event
  minLevel: 1
  child: Les épreuves qu'Héraclès dut réussir pour son cousin le roi.
  text: Série d'épreuves imposées à Héraclès par Eurysthée. Elles le mènent du lion de Némée jusqu'aux Enfers, d'où il ramène Cerbère.
  related: [Héraclès, Eurysthée, lion de Némée, Enfers, Cerbère]
- headword: quête de la Toison d'or
  category: event
  minLevel: 2
  child: Le voyage de Jason pour rapporter la peau d'un bélier merveilleux.
  text: Expédition de Jason et des Argonautes en Colchide. Ils en rapportèrent la dépouille d'un bélier merveilleux, grâce à Médée.
  otherNames: [Toison d'or]
  related: [Jason, Argonautes, Colchide, Médée]
- headword: Titanomachie
  originalName: Τιτανομαχία
  category: event
  minLevel: 4
  child: La lutte de Zeus contre son père Cronos et les anciens dieux.
  text: Lutte de dix ans des Olympiens contre Cronos et ses frères. Zeus l'emporta grâce à la foudre et aux Hécatonchires.
  related: [Titans, Cronos, Zeus, Hécatonchires]
- headword: Gigantomachie
  originalName: Γιγαντομαχία
  category: event
  minLevel: 4
  child: Le combat des dieux et d'Héraclès contre les Géants.
  text: Combat des Olympiens, aidés d'Héraclès, contre les Géants. Il est sculpté sur le Grand Autel de Pergame.
  related: [Héraclès, Géants, Grand Autel de Pergame]
- headword: guerres médiques
  originalName: τὰ Μηδικά
  category: event
  minLevel: 3
  child: Les deux grandes luttes des Grecs contre les envahisseurs perses.
  text: Conflits qui opposèrent les Grecs aux Perses de Darius Ier, puis de Xerxès, de 490 à 479 av. J.-C. Hérodote en a fait le récit.
  related: [Darius Ier, Xerxès, Hérodote]
- headword: bataille de Marathon
  originalName: ἡ ἐν Μαραθῶνι μάχη
  category: event
  minLevel: 2
  child: La victoire qu'un messager aurait annoncée en courant jusqu'à Athènes.
  text: Victoire des Athéniens et des Platéens sur les Perses, en 490 av. J.-C. Miltiade y fit charger les hoplites dans une plaine côtière de l'Attique.
  related: [guerres médiques, Miltiade, Attique, Athènes]
- headword: bataille des Thermopyles
  originalName: ἡ ἐν Θερμοπύλαις μάχη
  category: event
  minLevel: 3
  child: Le combat où trois cents Spartiates défendirent un étroit passage.
  text: Combat de 480 av. J.-C. où Léonidas périt en défendant un défilé contre Xerxès. Ses trois cents Spartiates et sept cents Thespiens tombèrent avec lui.
  related: [Léonidas, Xerxès]
- headword: bataille de Salamine
  originalName: ἡ ἐν Σαλαμῖνι ναυμαχία
  category: event
  minLevel: 3
  child: La grande victoire des bateaux grecs sur la flotte perse.
  text: Victoire navale des Grecs sur la flotte de Xerxès, en 480 av. J.-C. Thémistocle avait attiré l'ennemi dans un détroit proche d'Athènes.
  related: [Xerxès, Thémistocle, Athènes]
- headword: bataille de Platées
  originalName: ἡ ἐν Πλαταιαῖς μάχη
  category: event
  minLevel: 4
  child: La victoire sur terre qui chassa pour de bon les Perses de Grèce.
  text: Victoire terrestre des Grecs sur Mardonios, en Béotie, en 479 av. J.-C. Remportée par Pausanias le Régent, elle mit fin à l'invasion perse.
  related: [Mardonios, Béotie, Pausanias le Régent]
- headword: révolte de l'Ionie
  category: event
  minLevel: 5
  child: Le soulèvement des villes grecques d'Asie contre le roi perse.
  text: Soulèvement des cités grecques d'Asie contre Darius Ier, en 499 av. J.-C. Malgré l'aide d'Athènes, il échoua, et Milet fut prise en 494.
  related: [Darius Ier, Athènes, Milet]
- headword: guerre du Péloponnèse
  originalName: Πελοποννησιακὸς πόλεμος
  category: event
  minLevel: 3
  child: La lutte de vingt-sept ans entre Athènes et Sparte.
  text: Conflit qui opposa Athènes à Sparte de 431 à 404 av. J.-C. Raconté en grande partie par Thucydide, il s'acheva par la défaite athénienne.
  related: [Athènes, Sparte, Thucydide]
- headword: peste d'Athènes
  category: event
  minLevel: 4
  child: La terrible maladie qui tua Périclès.
  text: Épidémie qui éclata en 430 av. J.-C. et emporta Périclès. Thucydide, qui en réchappa, l'a décrite ; sa nature reste discutée.
  related: [Périclès, Thucydide]
  words: [λοιμός]
- headword: expédition de Sicile
  category: event
  minLevel: 4
  child: L'attaque ratée des Athéniens contre Syracuse.
  text: Campagne désastreuse d'Athènes contre Syracuse, de 415 à 413 av. J.-C. Voulue par Alcibiade, elle coûta la vie à Nicias.
  related: [Athènes, Syracuse, Alcibiade, Nicias]
- headword: bataille d'Aigos Potamos
  category: event
  minLevel: 5
  child: Le combat où le Spartiate Lysandre prit presque tous les bateaux athéniens.
  text: Victoire de Lysandre sur la flotte athénienne, dans l'Hellespont, en 405 av. J.-C. Affamée, Athènes capitula l'année suivante.
  related: [Lysandre, Hellespont, Athènes]
- headword: bataille des Arginuses
  originalName: ἡ ἐν Ἀργινούσαις ναυμαχία
  category: event
  minLevel: 6
  child: La victoire sur mer après laquelle Athènes condamna ses propres généraux.
  text: Victoire navale d'Athènes en 406 av. J.-C., suivie du procès des stratèges. Six furent exécutés pour n'avoir pas recueilli les naufragés, malgré l'opposition de Socrate.
  related: [Athènes, Socrate]
- headword: retraite des Dix-Mille
  category: event
  minLevel: 4
  child: Le long retour à pied de soldats grecs perdus dans l'Empire perse.
  text: Retour des mercenaires grecs de Cyrus le Jeune, tué en 401 av. J.-C., jusqu'à la mer Noire. Xénophon le raconte dans l'Anabase.
  related: [Cyrus le Jeune, Xénophon, Anabase]
- headword: bataille de Leuctres
  originalName: ἡ ἐν Λεύκτροις μάχη
  category: event
  minLevel: 5
  child: Le combat où les Thébains écrasèrent l'armée de Sparte.
  text: Victoire d'Épaminondas sur Sparte, en 371 av. J.-C. Elle ouvrit la courte hégémonie de Thèbes.
  related: [Épaminondas, Sparte, Thèbes]
- headword: bataille de Chéronée
  originalName: ἡ ἐν Χαιρωνείᾳ μάχη
  category: event
  minLevel: 4
  child: La victoire qui rendit le père d'Alexandre maître de la Grèce.
  text: Victoire de Philippe II de Macédoine sur Athènes et Thèbes, en 338 av. J.-C. Le Bataillon sacré y fut anéanti.
  related: [Philippe II de Macédoine, Athènes, Thèbes, Bataillon sacré]
- headword: bataille d'Issos
  originalName: ἡ ἐν Ἰσσῷ μάχη
  category: event
  minLevel: 4
  child: Le combat où Alexandre captura la famille du roi perse.
  text: Victoire d'Alexandre le Grand sur Darius III en Cilicie, en 333 av. J.-C. Le vaincu s'enfuit en abandonnant sa famille.
  related: [Alexandre le Grand, Darius III]
- headword: bataille de Gaugamèles
  category: event
  minLevel: 4
  child: La dernière grande victoire d'Alexandre sur le roi Darius.
  text: Victoire décisive d'Alexandre le Grand sur Darius III, à l'est du Tigre, en 331 av. J.-C. Elle lui ouvrit Babylone et Persépolis.
  otherNames: [bataille d'Arbèles]
  related: [Alexandre le Grand, Darius III, Babylone, Persépolis]
- headword: nœud gordien
  category: event
  minLevel: 3
  child: Le lien impossible à défaire, qu'Alexandre trancha d'un coup d'épée.
  text: Lien inextricable qu'Alexandre le Grand aurait tranché en Phrygie, en 333 av. J.-C. Un oracle promettait l'Asie à qui le déferait.
  related: [Alexandre le Grand, Phrygie, oracle]
- headword: colonisation grecque
  category: event
  minLevel: 3
  child: Le départ de nombreux habitants pour fonder des villes au-delà des mers.
  text: Mouvement de fondation de cités autour de la Méditerranée et de la mer Noire, du VIIIe au VIe siècle av. J.-C. Syracuse, Cyrène et Massalia en sont nées.
  related: [Syracuse, Cyrène, Massalia]
  words: [ἀποικία]
- headword: époque hellénistique
  category: event
  minLevel: 4
  child: Le temps des grands royaumes grecs, après la mort d'Alexandre.
  text: Période qui va de la mort d'Alexandre le Grand à celle de Cléopâtre, de 323 à 30 av. J.-C. Le grec se répand alors dans tout l'Orient. L'appellation est moderne.
  related: [Alexandre le Grand, Cléopâtre]
- headword: siècles obscurs
  category: event
  minLevel: 5
  child: Le temps mal connu où les Grecs avaient oublié l'écriture.
  text: Période sans écriture qui suit la chute des palais mycéniens, d'environ 1200 à 800 av. J.-C. L'usage du fer s'y répand. L'appellation est moderne.
  related: [Mycéniens]
- headword: guerres de Messénie
  originalName: Μεσσηνιακοὶ πόλεμοι
  category: event
  minLevel: 6
  child: Les combats par lesquels Sparte soumit ses voisins de l'ouest.
  text: Conflits par lesquels Sparte asservit ses voisins de l'ouest, aux VIIIe et VIIe siècles av. J.-C. Tyrtée y exhorta les combattants.
  related: [hilote, Sparte, Tyrtée]
- headword: bataille du Granique
  originalName: ἡ ἐπὶ Γρανικῷ μάχη
  category: event
  minLevel: 5
  child: La première victoire d'Alexandre en Asie.
  text: Première victoire d'Alexandre le Grand sur les Perses, en 334 av. J.-C. Remportée sur les satrapes au passage d'un fleuve, elle lui ouvrit l'Asie Mineure.
  related: [Alexandre le Grand]
- headword: bataille de l'Hydaspe
  category: event
  minLevel: 5
  child: Le combat d'Alexandre contre les éléphants d'un roi indien.
  text: Victoire d'Alexandre le Grand sur Poros et ses éléphants, en 326 av. J.-C. Elle fut livrée au bord d'une rivière du Pendjab.
  related: [Alexandre le Grand, Poros]
- headword: bataille de Pydna
  category: event
  minLevel: 6
  child: La victoire des Romains sur le dernier roi de Macédoine.
  text: Victoire du Romain Paul Émile sur le dernier roi de Macédoine, en 168 av. J.-C. La légion y disloqua la phalange.
  related: [Macédoine, phalange]
- headword: mutilation des Hermès
  originalName: ἡ τῶν Ἑρμῶν περικοπή
  category: event
  minLevel: 6
  child: Le scandale des statues sacrées abîmées en une nuit à Athènes.
  text: Sacrilège commis en une nuit de 415 av. J.-C. contre les piliers sacrés des rues d'Athènes. L'enquête révéla une parodie des mystères, qui compromit Alcibiade.
  related: [Athènes, Alcibiade]
- headword: paix de Nicias
  originalName: Νικίειος εἰρήνη
  category: event
  minLevel: 6
  child: L'accord qui devait réconcilier Athènes et Sparte pour cinquante ans.
  text: Traité conclu pour cinquante ans entre Athènes et Sparte, en 421 av. J.-C. Il ne suspendit la guerre du Péloponnèse que quelques années.
  related: [Athènes, Sparte, guerre du Péloponnèse]
