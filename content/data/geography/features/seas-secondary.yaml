- headword: golfe d'Ajaccio
  domain: seas
  kind: golfe
  level: 5
  child: Coin de mer de Corse, où le soleil se couche derrière des îlots rouges.
  text: Large échancrure de la côte ouest de l'île, dont les îles Sanguinaires marquent l'entrée. Il reçoit la Gravona et le Prunelli.
  countries: [France]
  related: [Corse]
- headword: golfe de Saint-Tropez
  domain: seas
  kind: golfe
  level: 5
  child: Petit coin de mer de Provence, rempli de bateaux en été.
  text: Baie ouverte vers l'est, au pied du massif des Maures, bordée par Sainte-Maxime et Port-Grimaud. Les Alliés débarquèrent à ses abords le 15 août 1944.
  countries: [France]
  related: [massif des Maures]
- headword: golfe de Fos
  domain: seas
  kind: golfe
  level: 5
  child: Coin de mer près de Marseille, où arrivent d'énormes cargos.
  text: Baie située à l'est du delta du Rhône. Une vaste zone industrialo-portuaire y réunit depuis les années 1970 terminaux, raffinage et sidérurgie.
  countries: [France]
  related: [étang de Berre]
- headword: baie de Bourgneuf
  domain: seas
  kind: baie
  level: 6
  child: Coin de mer où une route disparaît sous l'eau à marée haute.
  text: Abritée par Noirmoutier, que l'on rejoint par le passage du Gois, elle borde le Marais breton. Grande exportatrice de sel au Moyen Âge, elle produit aujourd'hui des huîtres.
  countries: [France]
  related: [golfe de Gascogne]
- headword: raz de Sein
  domain: seas
  kind: passage maritime
  level: 5
  child: Passage de Bretagne où la mer bouillonne entre les rochers.
  text: Chenal compris entre la pointe du Raz et l'île de Sein, signalé par le phare de la Vieille. Les courants de marée y lèvent une mer dangereuse.
  countries: [France]
  related: [mer d'Iroise]
- headword: mer Cantabrique
  domain: seas
  kind: mer
  level: 5
  child: Mer aux grosses vagues, le long du nord de l'Espagne.
  text: Nom donné à la partie méridionale du golfe de Gascogne, de la Galice au Pays basque. On y pêche l'anchois et le thon blanc.
  countries: [Espagne, France]
  related: [golfe de Gascogne]
- headword: canal du Nord
  homograph: detroit
  domain: seas
  kind: détroit
  level: 6
  child: Passage de mer étroit entre l'Écosse et l'Irlande.
  text: Il relie la mer d'Irlande à l'Atlantique. Une vingtaine de kilomètres seulement y séparent la péninsule de Kintyre de la côte d'Antrim.
  countries: [Écosse, Irlande du Nord]
  related: [mer d'Irlande]
- headword: Scapa Flow
  domain: seas
  kind: rade
  level: 6
  child: Abri de mer en Écosse, où des plongeurs visitent de vieux navires coulés.
  text: Plan d'eau des Orcades, grande base britannique pendant les deux guerres mondiales. La flotte allemande, qui y était internée, s'y saborda en 1919.
  countries: [Écosse]
  related: [mer du Nord]
- headword: fjord d'Oslo
  domain: seas
  kind: bras de mer
  level: 5
  child: Long bras de mer qui mène à la capitale de la Norvège.
  text: Échancrure du Skagerrak aux rives basses, logée dans un ancien fossé d'effondrement. Elle est bordée par la région la plus peuplée du pays.
  length: 100
  countries: [Norvège]
  related: [Skagerrak]
- headword: détroit de Danemark
  domain: seas
  kind: détroit
  level: 6
  child: Large passage de mer froide, entre l'Islande et le Groenland.
  text: Large d'environ 290 kilomètres, il laisse passer les glaces venues de l'Arctique. Des eaux denses y dévalent le fond en une immense cataracte sous-marine.
  countries: [Islande, Groenland]
  related: [mer du Groenland]
- headword: détroit de Fram
  domain: seas
  kind: détroit
  level: 6
  child: Grande porte par où la banquise quitte le pôle Nord.
  text: Situé entre le Groenland et le Svalbard, il est le seul passage profond entre l'Arctique et les autres océans. Il porte le nom du navire de Nansen.
  countries: [Groenland, Svalbard et Jan Mayen]
  related: [océan Arctique]
- headword: golfe de Venise
  domain: seas
  kind: golfe
  level: 5
  child: Le fond de la mer Adriatique, bordé de plages et de marais.
  text: Bassin peu profond compris entre le delta du Pô et l'Istrie. La marée et le sirocco y provoquent les hautes eaux qui inondent les lagunes.
  countries: [Italie, Slovénie, Croatie]
  related: [lagune de Venise]
- headword: golfe Thermaïque
  domain: seas
  kind: golfe
  level: 6
  child: Coin de mer de Grèce, d'où l'on voit le mont Olympe.
  text: Extrémité nord-ouest de la mer Égée, à l'ouest de la Chalcidique. Thessalonique, au fond, sert de port à une partie des Balkans.
  countries: [Grèce]
  related: [mer Égée]
  otherNames: [golfe de Salonique]
- headword: Corne d'Or
  domain: seas
  kind: estuaire
  level: 4
  child: Bras d'eau recourbé qui entre dans la ville d'Istanbul.
  text: Port naturel ouvert sur le Bosphore, entre la vieille ville et Galata. Les Byzantins en fermaient l'entrée par une chaîne.
  countries: [Turquie]
  related: [Bosphore, Istanbul]
  otherNames: [Haliç]
- headword: baie d'Aboukir
  domain: seas
  kind: baie
  level: 5
  child: Coin de mer d'Égypte, où des statues dorment sous l'eau.
  text: Située à l'est d'Alexandrie, elle recouvre les cités antiques de Canope et d'Héracléion. Nelson y détruisit la flotte française en août 1798.
  countries: [Égypte]
  related: [Nil]
- headword: golfe de Hammamet
  domain: seas
  kind: golfe
  level: 5
  child: Longue courbe de plages de sable, en Tunisie.
  text: Rentrant de la Méditerranée au sud du cap Bon. De Nabeul à Sousse et à Monastir, il forme la principale région balnéaire du pays.
  countries: [Tunisie]
  related: [mer Méditerranée]
- headword: golfe de Cambay
  domain: seas
  kind: golfe
  level: 6
  child: Bras de mer de l'Inde, en forme d'entonnoir.
  text: Échancrure envasée du Gujarat, aux très fortes marées, qui reçoit la Narmada. La plage d'Alang y est un immense chantier de démolition de navires.
  countries: [Inde]
  related: [Narmada]
  otherNames: [golfe de Khambhat]
- headword: baie de Manille
  domain: seas
  kind: baie
  level: 5
  child: Grand abri de mer, devant la capitale des Philippines.
  text: Port naturel de Luçon, gardé par l'île de Corregidor. La flotte américaine y détruisit l'escadre espagnole en 1898.
  area: 2000
  countries: [Philippines]
  related: [mer de Chine méridionale]
- headword: baie de Hangzhou
  domain: seas
  kind: baie
  level: 6
  child: Bras de mer de Chine, où la marée forme une vague géante.
  text: Entonnoir situé au sud de Shanghai, franchi par un pont de 36 kilomètres. Il engendre, dans le fleuve Qiantang, le plus puissant mascaret du monde.
  countries: [Chine]
  related: [mer de Chine orientale]
- headword: détroit de La Pérouse
  domain: seas
  kind: détroit
  level: 6
  child: Passage de mer au nord du Japon, qui porte le nom d'un marin français.
  text: Large d'une quarantaine de kilomètres, il sépare Hokkaido de Sakhaline. L'expédition envoyée par Louis XVI le franchit en 1787.
  countries: [Japon, Russie]
  related: [mer d'Okhotsk]
  otherNames: [détroit de Sōya]
- headword: détroit de Tartarie
  domain: seas
  kind: détroit
  level: 6
  child: Long couloir de mer de Russie, gelé en hiver.
  text: Il sépare Sakhaline du continent et se resserre à environ sept kilomètres près de l'embouchure de l'Amour. Les Européens le prirent longtemps pour un golfe.
  countries: [Russie]
  related: [mer du Japon]
- headword: Botany Bay
  domain: seas
  kind: baie
  level: 6
  child: Coin de mer d'Australie, où des explorateurs ont cueilli beaucoup de plantes.
  text: Baie du sud de Sydney, où James Cook débarqua en 1770. La Pérouse y fit en 1788 sa dernière escale connue avant son naufrage.
  countries: [Australie]
  related: [Sydney]
- headword: golfe Nuevo
  domain: seas
  kind: golfe
  level: 6
  child: Coin de mer d'Argentine, où l'on voit des baleines depuis la plage.
  text: Bassin presque fermé par la péninsule Valdés, en Patagonie, et bordé par Puerto Madryn. Les baleines franches australes viennent s'y reproduire.
  countries: [Argentine]
  related: [océan Atlantique]
